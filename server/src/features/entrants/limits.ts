import { LIMITS, Refusal } from '@league/contract';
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
