import { Dimensions } from 'react-native';

const LETTER_WIDTH = 9;
const FEWEST_LETTERS = 14;

/** The width of the longest word, so that what is beside a name gives way before it is broken. */
export function roomFor(words: string): number {
  const letters = Math.max(FEWEST_LETTERS, ...words.split(/[\s-]/).map(({ length }) => length));
  return letters * LETTER_WIDTH * Dimensions.get('window').fontScale;
}

/** The text is so large for this screen that it needs the room that decoration takes. */
export function isCramped(): boolean {
  const { width, fontScale } = Dimensions.get('window');
  return width / fontScale < 260;
}
