import type { Score } from '../score/checkScore.ts';
import type { Tally } from '../score/game.ts';
import type { Summary } from '../score/summarise.ts';
import { gamesToWin, scoringRules, type ScoreFormat } from '../sports.ts';

export interface Award {
  winner: number;
  loser: number;
}

export interface PointsTable {
  /** By how many games or sets the loser won: for 3–0, then 3–1, then 3–2. */
  played: Award[];
  walkover: Award;
}

export interface TableFormat extends ScoreFormat {
  /** The usual points, unless given. */
  pointsTable?: PointsTable | null;
}

const USUAL = { win: 3, loss: 1, bonusCap: 2, walkover: { winner: 3, loser: 0 } };

// One for each length of match, since a table asks for it at every result.
const usualTables: PointsTable[] = [];

/** So much for a win or a loss, and a capped bonus for the games or sets won. */
export function usualPoints(format: ScoreFormat): PointsTable {
  const needed = gamesToWin(scoringRules(format));
  return (usualTables[needed] ??= {
    played: Array.from({ length: needed }, (_, dropped) => ({
      winner: USUAL.win + Math.min(needed, USUAL.bonusCap),
      loser: USUAL.loss + Math.min(dropped, USUAL.bonusCap),
    })),
    walkover: USUAL.walkover,
  });
}

export function pointsTableOf(format: TableFormat): PointsTable {
  return format.pointsTable ?? usualPoints(format);
}

/** `dropped` is how many games or sets the loser won, or null for a walkover. */
export function awardFor(table: PointsTable, dropped: number | null): Award {
  const award = dropped === null ? table.walkover : table.played[dropped];
  if (!award) throw new RangeError('The points table has no row for this score');
  return award;
}

/** The league points that each side takes from a match. */
export function pointsFrom(format: TableFormat, score: Score, summary: Summary): Tally {
  if (format.pointsTotal) return summary.won;
  const dropped = score.outcome === 'walkover' ? null : Math.min(summary.won.a, summary.won.b);
  const { winner, loser } = awardFor(pointsTableOf(format), dropped);
  return summary.winner === 'A' ? { a: winner, b: loser } : { a: loser, b: winner };
}
