const BOX_WORD = 'box|division|div|group|league|pool';
const RUNG_WORD = 'rung|position|pos|rank|no';

const PLACE = new RegExp(
  `^(?:(?:${BOX_WORD}|${RUNG_WORD})[ .:-]*)?#?(?:(\\d{1,4})(?:st|nd|rd|th|[.,]0*)?|([a-z])):?$`,
  'i',
);
const NAMES_A_BOX = new RegExp(`^(?:${BOX_WORD})(?![a-z])`, 'i');
const NAMES_PREMIER = new RegExp(`^prem(?:ier(?:ship)?)?(?: (?:${BOX_WORD}))?:?$`, 'i');
const NAMES_NO_PLACE =
  /^(wait(ing)? ?list|waiting|reserves?|resting|injured|not playing|sitting out):?$/i;

/** Many clubs have a Premier box above box 1. */
export const PREMIER = 0;

/** 3 for "3", "3rd", "Box 3", "Division C" or "C". */
export function readPlace(cell: string): number | null {
  const [, digits, letter] = PLACE.exec(cell.normalize('NFKC')) ?? [];
  // "Poole" is a surname, and not pool E.
  if (letter) return /[a-z]{2}:?$/i.test(cell) ? null : parseInt(letter, 36) - 9;
  return Number(digits) || null;
}

export function readBox(cell: string): number | null {
  return NAMES_PREMIER.test(cell) ? PREMIER : readPlace(cell);
}

/** Whether a cell says "Box 3" or the like in so many words. */
export function namesBox(cell: string): boolean {
  return NAMES_PREMIER.test(cell) || (NAMES_A_BOX.test(cell) && readPlace(cell) !== null);
}

/** Whether a cell says "Waiting list", "Injured" or the like. */
export function namesNoPlace(cell: string): boolean {
  return NAMES_NO_PLACE.test(cell);
}
