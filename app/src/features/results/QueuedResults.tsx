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
  const unsent = useResultQueue((queue) => queue.unsent);

  return (
    <>
      <RefusedResults />
      {unsent
        .filter(({ clubId }) => clubId === club.id)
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
