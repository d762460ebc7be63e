import { isSubscribed } from '@league/contract';
import type { ReactNode } from 'react';
import type { QueuedResult } from '../../offline/queuedResult';
import { useResultQueue } from '../../offline/useResultQueue';
import { Button, Card, Notice, showFailure, Stack, Text } from '../../ui';
import { useAccount } from '../accounts/useAccount';
import { Scoreline } from '../matches/Scoreline';

/** Of every club, since being removed from one is a reason for refusal. */
export function RefusedResults(): ReactNode {
  return useResultQueue(({ refused }) => refused).map((queued) => (
    <RefusedResult key={queued.entry.entryId} queued={queued} />
  ));
}

function RefusedResult({ queued }: { queued: QueuedResult }): ReactNode {
  const { save, remove } = useResultQueue((queue) => queue);
  const { clubId, match, entry, refusal } = queued;
  const isClubActive = useAccount().data?.memberships.some(
    ({ club }) => club.id === clubId && isSubscribed(club),
  );
  // An admin can lift these, by renewing the club or by extending the competition.
  const mayBeLifted = refusal?.code === 'clubInactive' || refusal?.code === 'invalid';

  return (
    <Card>
      <Text variant="label" colour="muted">
        {match.competition.name}
      </Text>
      <Scoreline meeting={match} score={entry} />
      <Notice tone="danger" title="Not allowed" detail={refusal?.message} />
      <Stack gap="sm">
        {mayBeLifted && isClubActive && (
          <Button
            compact
            label="Send again"
            onPress={() => void save({ ...queued, refusal: null }).catch(showFailure)}
          />
        )}
        <Button
          compact
          kind="secondary"
          label="Dismiss"
          onPress={() => void remove(queued).catch(showFailure)}
        />
      </Stack>
    </Card>
  );
}
