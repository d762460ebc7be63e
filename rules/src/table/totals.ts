import type { Score } from '../score/checkScore.ts';
import { summarise } from '../score/summarise.ts';
import { pointsFrom, type TableFormat } from './points.ts';

export interface Result extends Score {
  sideA: readonly string[];
  sideB: readonly string[];
}

export interface Totals {
  id: string;
  points: number;
  played: number;
  won: number;
  lost: number;
  gamesFor: number;
  gamesAgainst: number;
}

/** What one side takes from a match. */
interface Share {
  ids: readonly string[];
  isWinner: boolean;
  points: number;
  games: number;
}

export type Meeting = readonly [Share, Share];

export function toMeeting(format: TableFormat, result: Result): Meeting {
  const summary = summarise(format, result);
  const { winner, games } = summary;
  const points = pointsFrom(format, result, summary);
  return [
    { ids: result.sideA, isWinner: winner === 'A', points: points.a, games: games.a },
    { ids: result.sideB, isWinner: winner === 'B', points: points.b, games: games.b },
  ];
}

/** Totals for each of `ids`, in that order. Anyone else in a meeting is passed over. */
export function addUp(ids: readonly string[], meetings: readonly Meeting[]): Totals[] {
  const totals = new Map<string, Totals>();
  for (const id of ids) {
    totals.set(id, { id, points: 0, played: 0, won: 0, lost: 0, gamesFor: 0, gamesAgainst: 0 });
  }
  for (const [a, b] of meetings) {
    credit(totals, a, b);
    credit(totals, b, a);
  }
  return [...totals.values()];
}

/** Totals with no ranking, for a ladder, whose order doesn't come from points. */
export function totalsOf(
  format: TableFormat,
  ids: readonly string[],
  results: readonly Result[],
): Totals[] {
  const meetings = results.map((result) => toMeeting(format, result));
  return addUp(ids, meetings);
}

function credit(totals: Map<string, Totals>, own: Share, opposing: Share): void {
  for (const id of own.ids) {
    const row = totals.get(id);
    if (!row) continue;
    row.points += own.points;
    row.played += 1;
    if (own.isWinner) row.won += 1;
    if (opposing.isWinner) row.lost += 1;
    row.gamesFor += own.games;
    row.gamesAgainst += opposing.games;
  }
}
