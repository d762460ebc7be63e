export type Move = 'up' | 'down';

export interface BoxInLeague {
  /** Counted from 1. */
  box: number;
  boxCount: number;
  /** How many go up from each box, and how many down. */
  placesMoved: number;
}

/**
 * The move that each place in a box's table earns. Nobody goes up without a point, and a box in
 * which nobody has one stays as it is.
 */
export function movesIn(
  table: readonly { points: number }[],
  { box, boxCount, placesMoved }: BoxInLeague,
): (Move | null)[] {
  const hasBegun = table.some(({ points }) => points > 0);
  const places = hasBegun ? Math.min(placesMoved, Math.floor(table.length / 2)) : 0;
  return table.map(({ points }, place) => {
    if (place < places) return box > 1 && points > 0 ? 'up' : null;
    return place >= table.length - places && box < boxCount ? 'down' : null;
  });
}
