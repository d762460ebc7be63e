import { playersIn } from '../draws/meetings.ts';
import type { Round } from '../draws/roundRobin.ts';

export function presentIn({ matches, resting }: Round): string[] {
  return [...matches.flatMap(playersIn), ...resting];
}

/**
 * Those who have rested least sit out. Among them it spares whoever has just arrived or just
 * rested, and parts those who have rested together, since they would otherwise never mix.
 */
export function chooseResting(
  present: readonly string[],
  count: number,
  earlier: readonly Round[],
): string[] {
  const rests = countRests(present, earlier);
  const last = earlier.at(-1) ?? { matches: [], resting: [] };
  const wereHere = new Set(presentIn(last));
  // When half sit out, taking strict turns would split the night into two groups.
  const mayRestAgain = count * 2 >= present.length;
  const candidates = [...present].reverse().map((id) => ({
    id,
    rests: rests.get(id) ?? 0,
    isNew: Number(!wereHere.has(id)),
    hasJustRested: Number(!mayRestAgain && last.resting.includes(id)),
    together: 0,
  }));

  const chosen = new Set<string>();
  while (chosen.size < count) {
    const { id } = candidates
      .sort(
        (one, other) =>
          one.rests - other.rests ||
          one.isNew - other.isNew ||
          one.hasJustRested - other.hasJustRested ||
          one.together - other.together,
      )
      .shift() as (typeof candidates)[number];
    chosen.add(id);
    for (const { resting } of earlier.filter((round) => round.resting.includes(id))) {
      for (const other of candidates) other.together += Number(resting.includes(other.id));
    }
  }
  return present.filter((id) => chosen.has(id));
}

/** An arrival starts level with whoever has rested least, and so has no rests to catch up on. */
function countRests(present: readonly string[], earlier: readonly Round[]): Map<string, number> {
  const rests = new Map<string, number>();
  const restsOf = (id: string): number => rests.get(id) ?? 0;
  let here: readonly string[] = [];

  function admit(ids: readonly string[]): void {
    const fewest = here.length > 0 ? Math.min(...here.map(restsOf)) : 0;
    for (const id of ids) rests.set(id, Math.max(restsOf(id), fewest));
    here = ids;
  }

  for (const round of earlier) {
    admit(presentIn(round));
    for (const id of round.resting) rests.set(id, restsOf(id) + 1);
  }
  admit(present);
  return rests;
}
