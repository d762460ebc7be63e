import type { Score } from '../score/checkScore.ts';
import type { Tally } from '../score/game.ts';
import type { Summary } from '../score/summarise.ts';

export const POINTS = { win: 3, loss: 1, bonusCap: 2, walkoverWin: 3, walkoverLoss: 0 } as const;

/** The league points that each side takes from a match. */
export function pointsFrom(score: Score, { winner, won }: Summary): Tally {
  const isWalkover = score.outcome === 'walkover';
  return {
    a: pointsForSide(winner === 'A', won.a, isWalkover),
    b: pointsForSide(winner === 'B', won.b, isWalkover),
  };
}

function pointsForSide(isWinner: boolean, gamesWon: number, isWalkover: boolean): number {
  if (isWalkover) return isWinner ? POINTS.walkoverWin : POINTS.walkoverLoss;
  return (isWinner ? POINTS.win : POINTS.loss) + Math.min(gamesWon, POINTS.bonusCap);
}
