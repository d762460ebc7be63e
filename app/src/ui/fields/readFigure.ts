/** The number in what was typed on a keypad, or null if there is none. */
export function readFigure(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return digits ? Number(digits) : null;
}
