import type { Match } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { Button, Row } from '../../ui';
import { ResultCard } from '../matches/ResultCard';
import { STATUS_BADGES } from '../matches/statusBadges';
import { ConfirmResultSheet } from './ConfirmResultSheet';
import { useConfirmResult } from './useConfirmResult';

/** One tap confirms. The card says so at once, and goes back if the server refuses. */
export function ResultToConfirm({ match }: { match: Match }): ReactNode {
  const [isDisputing, setDisputing] = useState(false);
  const confirm = useConfirmResult();
  const { id, result } = match;
  if (!result) return null;

  return (
    <ResultCard
      match={match}
      result={result}
      badge={confirm.isPending ? STATUS_BADGES.confirmed : undefined}
      withCompetition
    >
      {!confirm.isPending && (
        <Row wrap gap="sm">
          <Button
            compact
            fill
            kind="secondary"
            label="Dispute"
            onPress={() => setDisputing(true)}
          />
          <Button
            compact
            fill
            label="Confirm"
            onPress={() => confirm.mutate({ id, body: { entryId: result.entryId } })}
          />
        </Row>
      )}
      {isDisputing && (
        <ConfirmResultSheet
          match={match}
          result={result}
          startsDisputing
          onClose={() => setDisputing(false)}
        />
      )}
    </ResultCard>
  );
}
