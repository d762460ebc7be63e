import { api, type Match, type MatchResult } from '@league/contract';
import type { ReactNode } from 'react';
import { newId, useWrite } from '../../api';
import { Button } from '../../ui';
import { reporterOf } from '../matches/sides';

interface Props {
  match: Match;
  claim: MatchResult;
}

/** Settles a dispute in one side's favour, with no need to type their score again. */
export function AcceptScoreButton({ match, claim }: Props): ReactNode {
  const correct = useWrite(api.correctResult);
  if (match.status !== 'disputed' || !match.can.correct) return null;

  const reporter = reporterOf(match, claim);

  function accept(): void {
    const { games, outcome, concededBy, playedOn } = claim;
    correct.mutate({
      id: match.id,
      body: { games, outcome, concededBy, playedOn, entryId: newId() },
    });
  }

  return (
    <Button
      label="Accept this score"
      spokenLabel={reporter && `Accept this score, from ${reporter.name}`}
      busy={correct.isPending}
      onPress={accept}
    />
  );
}
