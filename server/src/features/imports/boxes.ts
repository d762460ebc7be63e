import { namesBox, namesNoPlace, PREMIER } from './places.ts';
import type { Listed } from './readRow.ts';

/** What runs along the top of a box's grid: its players' letters or numbers, and a few headings. */
const GRID_HEADING =
  /^([a-h1-8]|(player)? ?names?|players?|tel(ephone)?|phone|mobile|contact|e-?mail|totals?|pts|points|pos|p|w|l)[.:]?$/i;
const FEWEST_GRID_HEADINGS = 3;
const OPPONENTS = /,(a,b,c|1,2,3,4)(,|$)/i;

/** A row that heads the people under it: "Box 2", "Waiting list", or the top of a box's grid. */
export function isBoxHeading(cells: string[]): boolean {
  if (!cells.some(namesGroup)) return false;
  const others = cells.filter((cell) => cell && !namesGroup(cell));
  const isGrid =
    OPPONENTS.test(cells.join()) ||
    (others.length >= FEWEST_GRID_HEADINGS && others.every((cell) => GRID_HEADING.test(cell)));
  return others.length === 0 || isGrid;
}

export function namesGroup(cell: string): boolean {
  return namesBox(cell) || namesNoPlace(cell);
}

/** Fills in what a list leaves unsaid about its boxes, and says what was assumed. */
export function completeBoxes(rows: Listed[]): string[] {
  const people = rows.filter(({ fate }) => fate !== 'skip');
  const notes = [];
  if (namesEachBoxOnce(people)) {
    for (const [index, person] of people.entries())
      if (!person.isUnplaced) person.box ??= people[index - 1]?.box ?? null;
    notes.push('Each box is named once, so it takes in the rows below.');
  }
  if (people.some(({ box }) => box === PREMIER)) {
    for (const person of people) if (person.box !== null) person.box += 1;
    notes.push('Premier becomes box 1, and the others follow it.');
  }
  return notes;
}

/** As when a box's cell is merged down its players. Nobody means boxes of one. */
function namesEachBoxOnce(people: Listed[]): boolean {
  const placed = people.filter(({ box }) => box !== null);
  const lineCount = new Set(placed.map(({ line }) => line)).size;
  const boxCount = new Set(placed.map(({ box }) => box)).size;
  return boxCount > 1 && boxCount === lineCount && placed.length <= people.length / 2;
}
