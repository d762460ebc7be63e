import type { ReactNode } from 'react';
import { useResultQueue } from '../../offline/useResultQueue';
import { Button, Notice, showFailure } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { ResultCard } from '../matches/ResultCard';
import { STATUS_BADGES } from '../matches/statusBadges';

/** Results that are still on this phone: waiting to be sent, or refused. */
export function QueuedResults(): ReactNode {
  const club = useClub();
  const { results, remove } = useResultQueue((queue) => queue);

  return results
    .filter(({ clubId }) => clubId === club.id)
    .map((queued) => (
      <ResultCard
        key={queued.entry.entryId}
        match={queued.match}
        result={queued.entry}
        badge={queued.refusal ? undefined : STATUS_BADGES.pendingUpload}
        withCompetition
      >
        {queued.refusal ? (
          <>
            <Notice tone="danger" title="Not allowed" detail={queued.refusal} />
            <Button
              compact
              kind="secondary"
              label="Dismiss"
              onPress={() => void remove(queued).catch(showFailure)}
            />
          </>
        ) : null}
      </ResultCard>
    ));
}
