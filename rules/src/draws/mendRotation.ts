import { keyOfSide, opponentsIn } from './meetings.ts';
import type { Fixture } from './roundRobin.ts';

type Pair = string[];

/** Looking further for a pair's opponents finds few better ones, and is slow in a large group. */
const OPPONENTS_CONSIDERED = 40;

/** The pairs of `ids` that are partners in none of `matches`. */
export function unusedPairs(ids: readonly string[], matches: readonly Fixture[]): Pair[] {
  const used = new Set(matches.flatMap(({ sideA, sideB }) => [sideA, sideB].map(keyOfSide)));
  return ids
    .flatMap((_, gap) => ids.slice(gap + 1).map((partner, at) => [ids[at] as string, partner]))
    .filter((pair) => !used.has(keyOfSide(pair)));
}

/**
 * What is left to play of a cycle after its players have changed: as many partnerships as can still
 * be played, and none twice. Of the `waiting` matches it breaks up the fewest and the latest.
 */
export function mendRotation(
  ids: readonly string[],
  settled: readonly Fixture[],
  waiting: readonly Fixture[],
): Fixture[] {
  const drawn = [...settled, ...waiting];
  const { matches, spare } = matchUp(unusedPairs(ids, drawn), drawn);
  const toPlay = [...waiting, ...matches];

  // The spare pairs share a player, such as a newcomer, so they can't play each other.
  for (let pair = spare.pop(); pair; pair = spare.pop()) {
    const index = spare.findIndex((other) => breakUpMatchFor(pair, other, toPlay));
    if (index >= 0) spare.splice(index, 1);
  }
  // A new match can be broken up in its turn, for pairs that found none before.
  return toPlay.length > waiting.length ? mendRotation(ids, settled, toPlay) : toPlay;
}

/** Gives each pair the opponents whom its players have met least. */
function matchUp(pairs: Pair[], drawn: readonly Fixture[]): { matches: Fixture[]; spare: Pair[] } {
  const timesMet = new Map<string, number>();
  const note = (match: Fixture): void => {
    for (const key of opponentsIn(match).map(keyOfSide))
      timesMet.set(key, (timesMet.get(key) ?? 0) + 1);
  };
  const familiarityOf = (match: Fixture): number =>
    opponentsIn(match)
      .map(keyOfSide)
      .reduce((sum, key) => sum + (timesMet.get(key) ?? 0) ** 2, 0);
  drawn.forEach(note);

  const matches: Fixture[] = [];
  const spare: Pair[] = [];
  for (let sideA = pairs.pop(); sideA; sideA = pairs.pop()) {
    const [best] = pairs
      .filter((sideB) => canMeet(sideA, sideB))
      .slice(0, OPPONENTS_CONSIDERED)
      .map((sideB) => ({ match: { sideA, sideB }, familiarity: familiarityOf({ sideA, sideB }) }))
      .sort((one, other) => one.familiarity - other.familiarity);
    if (best) {
      pairs.splice(pairs.indexOf(best.match.sideB), 1);
      matches.push(best.match);
      note(best.match);
    } else spare.push(sideA);
  }
  return { matches, spare };
}

/** Gives each of two pairs one side of a match in `toPlay`, and says whether it could. */
function breakUpMatchFor(one: Pair, other: Pair, toPlay: Fixture[]): boolean {
  const suits = (first: Pair, second: Pair): boolean =>
    canMeet(one, first) && canMeet(other, second);
  const match = toPlay.findLast(({ sideA, sideB }) => suits(sideA, sideB) || suits(sideB, sideA));
  if (!match) return false;
  const [forA, forB] = suits(match.sideA, match.sideB) ? [one, other] : [other, one];
  toPlay.splice(toPlay.indexOf(match), 1);
  toPlay.push({ sideA: match.sideA, sideB: forA }, { sideA: forB, sideB: match.sideB });
  return true;
}

function canMeet(one: Pair, other: Pair): boolean {
  return !one.some((id) => other.includes(id));
}
