import { entrantNoun, fewestEntrants, isChallengeLadder, LIMITS, Refusal } from '@league/contract';
import type { CompetitionRow } from '../competitions/tables.ts';
import type { Placed } from './queries.ts';

type Shape = Pick<CompetitionRow, 'type' | 'format'>;

export function refuseTooMany({ type, format }: Shape, count: number, field: string): void {
  const isOneDraw = type !== 'box' && !isChallengeLadder({ type, format });
  const limit = isOneDraw ? LIMITS.entrantsInOneDraw : LIMITS.entrants;
  if (count > limit) {
    throw Refusal.ofField(
      field,
      `This kind of competition takes up to ${limit.toLocaleString('en-GB')} entrants`,
    );
  }
}

export function refuseTooFew(competition: CompetitionRow): void {
  if (competition.entrantCount < fewestEntrants(competition))
    throw Refusal.ofField('entrants', `Add ${enoughFor(competition)} first`);
}

export function refuseSmallBox(competition: CompetitionRow, entrants: Placed[]): void {
  for (const [box, { length }] of [...Map.groupBy(entrants, ({ box }) => box)].reverse()) {
    if (length >= fewestEntrants(competition)) continue;
    const way = competition.boxesGiven
      ? 'Empty it, or change the box size to fill the boxes afresh'
      : 'Add players, or choose a bigger box size';
    throw Refusal.ofField(
      'boxSize',
      `A box needs ${enoughFor(competition)}, and box ${box} has ${length}. ${way}`,
    );
  }
}

function enoughFor(competition: Shape): string {
  return `at least ${fewestEntrants(competition)} ${entrantNoun(competition)}s`;
}
