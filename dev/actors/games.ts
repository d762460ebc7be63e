import type { Game } from '@league/rules';

/** Reads a score as it is written on a results sheet: "11-5 9-11 11-7". */
export function games(text: string): Game[] {
  return [...text.matchAll(/(\d+)-(\d+)/g)].map(([, a, b]) => ({ a: Number(a), b: Number(b) }));
}
