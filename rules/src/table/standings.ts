import type { TableFormat } from './points.ts';
import { addUp, toMeeting, type Meeting, type Result, type Totals } from './totals.ts';

export const TIE_BREAKS = ['gamesDifference', 'headToHead'] as const;
export type TieBreak = (typeof TIE_BREAKS)[number];

export interface Standing extends Totals {
  rank: number;
  /** The rule that put this row above the next, when the two are level on points. */
  tieBreak: TieBreak | null;
}

/**
 * The table for `ids`, given in seeding order: by points, games difference, then head-to-head.
 * Those whom nothing splits share a rank.
 */
export function standings(
  format: TableFormat,
  ids: readonly string[],
  results: readonly Result[],
): Standing[] {
  const meetings = results.map((result) => toMeeting(format, result));
  const table: Standing[] = [];

  for (const level of groupLevelRows(addUp(ids, meetings))) {
    for (const sharing of splitHeadToHead(idsOf(level), meetings)) {
      const rank = table.length + 1;
      for (const totals of level.filter(({ id }) => sharing.has(id))) {
        const above = table.at(-1);
        if (above && above.rank < rank) above.tieBreak = tieBreakBetween(above, totals);
        table.push({ ...totals, rank, tieBreak: null });
      }
    }
  }
  return table;
}

/** A mini-table of the meetings among the tied, applied again to any who are still tied. */
function splitHeadToHead(tied: Set<string>, meetings: readonly Meeting[]): Set<string>[] {
  if (tied.size === 1) return [tied];
  const isTied = (id: string): boolean => tied.has(id);
  const among = meetings.filter(([a, b]) => a.ids.some(isTied) && b.ids.some(isTied));
  const levels = groupLevelRows(addUp([...tied], among));
  if (levels.length === 1) return [tied];
  return levels.flatMap((level) => splitHeadToHead(idsOf(level), among));
}

/** Sorts best first, and groups rows that are level. The sort is stable, which keeps seeding. */
function groupLevelRows(rows: Totals[]): Totals[][] {
  const levels: [Totals, ...Totals[]][] = [];
  for (const row of rows.sort(compare)) {
    const level = levels.at(-1);
    if (level && compare(level[0], row) === 0) level.push(row);
    else levels.push([row]);
  }
  return levels;
}

function tieBreakBetween(above: Totals, below: Totals): TieBreak | null {
  if (above.points !== below.points) return null;
  return compare(above, below) === 0 ? 'headToHead' : 'gamesDifference';
}

function compare(one: Totals, other: Totals): number {
  return other.points - one.points || gamesDifference(other) - gamesDifference(one);
}

export function gamesDifference(row: Pick<Totals, 'gamesFor' | 'gamesAgainst'>): number {
  return row.gamesFor - row.gamesAgainst;
}

function idsOf(rows: readonly Totals[]): Set<string> {
  return new Set(rows.map(({ id }) => id));
}
