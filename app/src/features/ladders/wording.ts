import type { Match, Rung } from '@league/contract';
import { count, dotted } from '../../ui';

/** "12 points · Won 2 of 3". */
export function describeForm({ points, won, played }: Rung): string {
  return played === 0 ? 'Yet to play' : dotted(count(points, 'point'), `Won ${won} of ${played}`);
}

export function describeMovement(movement: number): string | null {
  return movement === 0 ? null : `${movement > 0 ? 'Up' : 'Down'} ${Math.abs(movement)}`;
}

/** Which way a challenge went, for those who play in it. */
export function describeChallenge({ isChallenge, mySide }: Match): string | null {
  if (!isChallenge || !mySide) return null;
  return mySide === 'A' ? 'Your challenge' : 'Challenged you';
}
