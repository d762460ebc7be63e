import { entrantNoun, fewestEntrants, LIMITS, Refusal } from '@league/contract';
import type { CompetitionRow } from '../competitions/tables.ts';

type Shape = Pick<CompetitionRow, 'type' | 'format'>;

export function refuseTooMany({ type, format }: Shape, count: number, field: string): void {
  const isOneDraw = type === 'fixtures' || (type === 'ladder' && format === 'doublesRotating');
  const limit = isOneDraw ? LIMITS.entrantsInOneDraw : LIMITS.entrants;
  if (count > limit) {
    throw Refusal.ofField(
      field,
      `This kind of competition takes up to ${limit.toLocaleString('en-GB')} entrants`,
    );
  }
}

export function refuseTooFew(competition: CompetitionRow): void {
  const { status, entrantCount, boxCount } = competition;
  const fewest = fewestEntrants(competition);
  const enough = `at least ${fewest} ${entrantNoun(competition)}s`;
  if (entrantCount < fewest) throw Refusal.ofField('entrants', `Add ${enough} first`);

  const inBottomBox = Math.floor(entrantCount / boxCount);
  if (status === 'draft' && inBottomBox < fewest) {
    throw Refusal.ofField(
      'boxSize',
      `A box needs ${enough}, and box ${boxCount} has ${inBottomBox}. Add players, or choose a bigger box size`,
    );
  }
}
