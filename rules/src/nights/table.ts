import type { ScoreFormat } from '../sports.ts';
import type { Standing } from '../table/standings.ts';
import { totalsOf, type Result, type Totals } from '../table/totals.ts';

export interface Average {
  /** Points a match. */
  average: number;
  /** How many draws were counted in it, on top of the matches played. */
  madeUp: number;
}

/**
 * An average is fair to those who rested, came late or left early. So that one lucky match can't
 * win the night, anyone with under half the matches of the busiest player is made up with draws.
 */
export function withAverages<Row extends Pick<Totals, 'points' | 'played'>>(
  pointsTotal: number,
  rows: readonly Row[],
): (Row & Average)[] {
  const fewest = Math.ceil(Math.max(0, ...rows.map(({ played }) => played)) / 2);
  return rows.map((row) => {
    if (row.played === 0) return { ...row, average: 0, madeUp: 0 };
    const madeUp = Math.max(fewest - row.played, 0);
    const average = (row.points + (madeUp * pointsTotal) / 2) / (row.played + madeUp);
    return { ...row, average, madeUp };
  });
}

/** By average, then by share of matches won. Those still level share a rank, in the order given. */
export function nightStandings(
  format: ScoreFormat & { pointsTotal: number },
  ids: readonly string[],
  results: readonly Result[],
): (Standing & Average)[] {
  const rows = withAverages(format.pointsTotal, totalsOf(format, ids, results)).sort(compare);
  return rows.map((row) => ({
    ...row,
    rank: rows.findIndex((other) => compare(row, other) === 0) + 1,
    tieBreak: null,
  }));
}

function compare(one: Totals & Average, other: Totals & Average): number {
  return other.average - one.average || shareWon(other) - shareWon(one);
}

/** Someone who has yet to play comes after everyone who has. */
function shareWon({ won, played }: Totals): number {
  return played === 0 ? -1 : won / played;
}
