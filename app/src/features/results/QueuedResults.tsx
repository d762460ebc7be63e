import type { ReactNode } from 'react';
import { useResultQueue } from '../../offline/useResultQueue';
import { count, Notice } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { ResultCard } from '../matches/ResultCard';
import { STATUS_BADGES } from '../matches/statusBadges';
import { RefusedResults } from './RefusedResults';

/** Results that are still on this phone: refused, or waiting to be sent. */
export function QueuedResults(): ReactNode {
  const club = useClub();
  const { results, unreadable } = useResultQueue((queue) => queue);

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
      {unreadable > 0 && (
        <Notice
          title={`This version can't read ${count(unreadable, 'saved result')}`}
          detail="Update the app, or enter the score again."
        />
      )}
    </>
  );
}
