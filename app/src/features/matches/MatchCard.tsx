import type { Match } from '@league/contract';
import type { ReactNode } from 'react';
import { usePendingResult } from '../../offline/useResultQueue';
import { RowGroup } from '../../ui';
import { FixtureRow } from '../fixtures/FixtureRow';
import { ResultCard } from './ResultCard';
import { STATUS_BADGES } from './statusBadges';

/** A match in any state, for a list. A result that this phone has yet to send comes first. */
export function MatchCard(props: { match: Match; withCompetition?: boolean }): ReactNode {
  const { id, result, status } = props.match;
  const pending = usePendingResult(id);
  if (pending)
    return <ResultCard {...props} result={pending.entry} badge={STATUS_BADGES.pendingUpload} />;
  if (result)
    return (
      <ResultCard
        {...props}
        result={result}
        badge={status === 'confirmed' ? undefined : STATUS_BADGES[status]}
      />
    );
  return (
    <RowGroup>
      <FixtureRow {...props} />
    </RowGroup>
  );
}
