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
 * which nobody has one stays as it is. Those who have withdrawn hold no place.
 */
export function movesIn(
  table: readonly { points: number; withdrawn?: boolean }[],
  { box, boxCount, placesMoved }: BoxInLeague,
): (Move | null)[] {
  const current = table.filter(({ withdrawn }) => !withdrawn);
  const hasBegun = current.some(({ points }) => points > 0);
  const places = hasBegun ? Math.min(placesMoved, Math.floor(current.length / 2)) : 0;
  return table.map((row) => {
    if (row.withdrawn) return null;
    const place = current.indexOf(row);
    if (place < places) return box > 1 && row.points > 0 ? 'up' : null;
    return place >= current.length - places && box < boxCount ? 'down' : null;
  });
}
