import { BOX_SIZE, type ImportLayout } from '@league/contract';
import { decide, isImported, type Listed } from './readRow.ts';

export interface Layout {
  type: ImportLayout;
  /** From the top: the people in each box, or the one on each rung. */
  places: Listed[][];
  hasGaps: boolean;
}

/** The boxes or the ladder that a list describes. Beside boxes, rungs give the order within each. */
export function layOut(rows: Listed[]): Layout | null {
  const imported = rows.filter(isImported);
  const by = imported.some(({ box }) => box !== null) ? 'box' : 'rung';
  const ordered = imported
    .filter((row) => row[by] !== null)
    .sort((a, b) => compare(a.box, b.box) || compare(a.rung, b.rung));
  const places = [...Map.groupBy(ordered, (row) => row[by]).values()];
  if (places.length === 0) return null;

  for (const place of places) {
    const fault =
      by === 'box'
        ? `This box has ${place.length} players, and holds ${BOX_SIZE.max} at most`
        : `Row ${place[0]?.line ?? 0} has this rung too`;
    for (const row of place.slice(by === 'box' ? BOX_SIZE.max : 1)) decide(row, 'fault', fault);
  }
  const hasGaps = ordered.at(-1)?.[by] !== places.length;
  return { type: by === 'box' ? 'box' : 'ladder', places, hasGaps };
}

function compare(a: number | null, b: number | null): number {
  return (a ?? Number.MAX_SAFE_INTEGER) - (b ?? Number.MAX_SAFE_INTEGER);
}
