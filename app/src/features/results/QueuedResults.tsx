import type { ReactNode } from 'react';
import { useResultQueue } from '../../offline/useResultQueue';
import { useClub } from '../clubs/currentClub';
import { ResultCard } from '../matches/ResultCard';
import { STATUS_BADGES } from '../matches/statusBadges';
import { RefusedResults } from './RefusedResults';
import { UnreadableResults } from './UnreadableResults';

/** Results that are still on this phone: refused, or waiting to be sent. */
export function QueuedResults(): ReactNode {
  const club = useClub();
  const results = useResultQueue((queue) => queue.results);

  return (
    <>
      <RefusedResults />
      {results
        .filter(({ clubId, refusal }) => clubId === club.id && !refusal)
        .map(({ match, entry }) => (
          <ResultCard
            key={entry.entryId}
            match={match}
            result={entry}
            badge={STATUS_BADGES.pendingUpload}
            withCompetition
          />
        ))}
      <UnreadableResults />
    </>
  );
}
