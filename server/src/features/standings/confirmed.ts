import type { MatchResult } from '@league/contract';
import type { Result } from '@league/rules';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/expressions.ts';
import { prepare, type Scope } from '../../db/prepare.ts';
import type { Given, Slot } from '../../db/slot.ts';
import type { Placed } from '../entrants/queries.ts';

export interface ConfirmedMatch {
  box: number;
  sideA: string[];
  sideB: string[];
  result: MatchResult;
}

/** A competition's confirmed matches, for a caller to narrow. */
export function confirmedMatches({ db }: Scope, competitionId: Given<string>) {
  return db
    .selectFrom('matches')
    .select(['box', 'sideA', 'sideB', 'result'])
    .where('competitionId', '=', competitionId)
    .where('confirmedAt', 'is not', null)
    .$narrowType<{ result: MatchResult }>();
}

const selectAllConfirmed = prepare((scope, competitionId: Slot<string>) =>
  confirmedMatches(scope, competitionId),
);
const selectConfirmedInBoxes = prepare(
  (scope, competitionId: Slot<string>, boxes: Slot<readonly number[]>) =>
    confirmedMatches(scope, competitionId).where('box', '=', anyOf(boxes)),
);

/** Those of `boxes`, or all. */
export function loadConfirmed(
  ctx: Context,
  competitionId: string,
  boxes?: readonly number[],
): Promise<ConfirmedMatch[]> {
  return boxes
    ? selectConfirmedInBoxes(ctx, competitionId, boxes)
    : selectAllConfirmed(ctx, competitionId);
}

/** The matches' results, with entrants on each side in place of members. */
export function resultsOf(
  entrants: readonly Pick<Placed, 'id' | 'memberIds'>[],
  matches: readonly ConfirmedMatch[],
): Result[] {
  // One member stands for a fixed pair, so that the pair is counted once.
  const entrantOf = new Map(entrants.map(({ id, memberIds }) => [memberIds[0], id]));
  const entrantsOn = (side: string[]): string[] => side.flatMap((id) => entrantOf.get(id) ?? []);
  return matches.map(({ sideA, sideB, result }) => ({
    ...result,
    sideA: entrantsOn(sideA),
    sideB: entrantsOn(sideB),
  }));
}
