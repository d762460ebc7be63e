import { BOX_SIZE, entrantNoun, type ImportLayout } from '@league/contract';
import { decide, isImported, type Listed } from './readRow.ts';

/** A player, or the pair who share a row. */
type Entrant = Listed[];

export interface Layout {
  type: ImportLayout;
  format: 'singles' | 'doublesFixed';
  /** From the top: the entrants in each box, or the one on each rung. */
  places: Entrant[][];
  hasGaps: boolean;
}

/** The boxes or the ladder that a list describes. Beside boxes, rungs give the order within each. */
export function layOut(rows: Listed[]): Layout | null {
  const imported = rows.filter(isImported);
  const by = imported.some(({ box }) => box !== null) ? 'box' : 'rung';
  const ordered = imported
    .filter((row) => row[by] !== null)
    .sort((a, b) => compare(a.box, b.box) || compare(a.rung, b.rung));
  const places = groupsOf(ordered, by).map((place) => groupsOf(place, 'line'));
  if (places.length === 0) return null;

  const entrants = places.flat();
  const pairs = entrants.filter(({ length }) => length === 2);
  const layout: Layout = {
    type: by === 'box' ? 'box' : 'ladder',
    format: pairs.length > entrants.length / 2 ? 'doublesFixed' : 'singles',
    places,
    hasGaps: ordered.at(-1)?.[by] !== places.length,
  };
  markCrowding(layout);
  markOddOnesOut(layout);
  return layout;
}

function markCrowding(layout: Layout): void {
  const hasBoxes = layout.type === 'box';
  for (const place of layout.places) {
    const fault = hasBoxes
      ? `This box has ${place.length} ${entrantNoun(layout)}s, and holds ${BOX_SIZE.max} at most`
      : `Row ${place[0]?.[0]?.line ?? 0} has this rung too`;
    for (const row of place.slice(hasBoxes ? BOX_SIZE.max : 1).flat()) decide(row, 'fault', fault);
  }
}

function markOddOnesOut({ format, places }: Layout): void {
  const [size, fault] =
    format === 'singles'
      ? [1, 'This is a pair in a list of single players. Give each a row']
      : [2, 'This player has no partner, in a list of pairs'];
  for (const entrant of places.flat())
    if (entrant.length !== size) for (const row of entrant) decide(row, 'fault', fault);
}

function groupsOf(rows: Listed[], by: 'box' | 'rung' | 'line'): Listed[][] {
  return [...Map.groupBy(rows, (row) => row[by]).values()];
}

function compare(a: number | null, b: number | null): number {
  return (a ?? Number.MAX_SAFE_INTEGER) - (b ?? Number.MAX_SAFE_INTEGER);
}
