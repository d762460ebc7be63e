import { BOX_SIZE, fewestEntrants, Refusal } from '@league/contract';
import { fillBoxes } from '@league/rules';
import type { CompetitionRow } from '../competitions/tables.ts';
import { isCurrent, type Placed } from './queries.ts';

export type Newcomer = Pick<Placed, 'id' | 'memberIds' | 'seed'>;

/** Those who come back return to their box. Others join the bottom one, or start new ones. */
export function placeAtBottom(
  competition: CompetitionRow,
  existing: Placed[],
  newcomers: Newcomer[],
): Omit<Placed, 'withdrawn'>[] {
  const { boxCount } = competition;
  const boxes = new Map(existing.map(({ id, box }) => [id, box]));
  const fresh = newcomers.filter(({ id }) => !boxes.has(id));
  const bottom = existing.filter((entrant) => isCurrent(entrant) && entrant.box === boxCount);

  newBoxesFor(competition, fresh, bottom.length).forEach((box, index) => {
    for (const { id } of box) boxes.set(id, boxCount + index + 1);
  });
  return newcomers.map((newcomer) => ({
    ...newcomer,
    box: boxes.get(newcomer.id) ?? Math.max(boxCount, 1),
  }));
}

/** None, unless there are enough for a box of their own, or too many for the bottom one. */
function newBoxesFor(
  competition: CompetitionRow,
  fresh: Newcomer[],
  inBottomBox: number,
): Newcomer[][] {
  const { boxSize, status, boxesGiven } = competition;
  const isRefilled = status === 'draft' && !boxesGiven;
  const fitsBottomBox = fresh.length < BOX_SIZE.min && inBottomBox + fresh.length <= BOX_SIZE.max;
  if (!boxSize || isRefilled || fresh.length === 0 || fitsBottomBox) return [];

  const fewest = fewestEntrants(competition);
  const boxes = [boxSize, BOX_SIZE.max]
    .map((size) => fillBoxes(fresh, size))
    .find((filled) => filled.every((box) => box.length >= fewest));
  if (boxes) return boxes;
  throw Refusal.ofField(
    'entrants',
    `The bottom box holds ${BOX_SIZE.max} at most, and a new one needs ${fewest}. Add more at once, or move some to a new box first`,
  );
}
