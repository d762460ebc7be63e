import { repeatableRandom } from '../draws/baseRound.ts';
import { opponentsIn } from '../draws/meetings.ts';
import type { Fixture } from '../draws/roundRobin.ts';

/** Having a partner again is this much worse than having an opponent again. */
const PARTNER_WEIGHT = 100;
const SWAPS_PER_PLAYER = 600;
const COLDEST = 0.2;

/**
 * Orders `ids` court by court and side by side, with as few repeats of the `earlier` partners, and
 * then opponents, as it can find. It anneals, and always finds the same answer.
 */
export function freshestLineUp(
  ids: readonly string[],
  sideSize: number,
  earlier: readonly Fixture[],
): string[] {
  const partnered = countPairs(ids, earlier.flatMap(partnersIn));
  const opposed = countPairs(ids, earlier.flatMap(opponentsIn));
  const order = ids.map((_, index) => index);
  const at = (place: number): number => order[place] as number;

  /** How well the player in `place` already knows the others on their court. */
  function staleness(place: number): number {
    const first = place - (place % (2 * sideSize));
    let sum = 0;
    for (let other = first; other < first + 2 * sideSize; other += 1) {
      const isPartner = Math.floor(other / sideSize) === Math.floor(place / sideSize);
      const times = (isPartner ? partnered : opposed)(at(place), at(other));
      sum += (isPartner ? PARTNER_WEIGHT : 1) * times * times;
    }
    return sum;
  }

  function swap(one: number, other: number): number {
    const before = staleness(one) + staleness(other);
    [order[one], order[other]] = [at(other), at(one)];
    return staleness(one) + staleness(other) - before;
  }

  const random = repeatableRandom();
  const anyPlace = (): number => Math.floor(random() * ids.length);
  const swaps = SWAPS_PER_PLAYER * ids.length;
  let cost = order.reduce((sum, place) => sum + staleness(place), 0) / 2;
  let best = { cost, order: [...order] };

  for (let step = 0; step < swaps && best.cost > 0; step += 1) {
    const heat = PARTNER_WEIGHT * (COLDEST / PARTNER_WEIGHT) ** (step / swaps);
    const [one, other] = [anyPlace(), anyPlace()];
    const change = swap(one, other);
    if (random() < Math.exp(-change / heat)) cost += change;
    else swap(one, other);
    if (cost < best.cost) best = { cost, order: [...order] };
  }
  return best.order.map((index) => ids[index] as string);
}

function partnersIn({ sideA, sideB }: Fixture): string[][] {
  return [sideA, sideB];
}

/** How often two of `ids`, given by their places in it, are one of `pairs`. */
function countPairs(
  ids: readonly string[],
  pairs: readonly string[][],
): (one: number, other: number) => number {
  const counts = new Uint16Array(ids.length ** 2);
  const cell = (one: number, other: number): number =>
    Math.min(one, other) * ids.length + Math.max(one, other);
  const times = (one: number, other: number): number => counts[cell(one, other)] as number;
  for (const pair of pairs) {
    const [one = -1, other = -1] = pair.map((id) => ids.indexOf(id));
    if (one >= 0 && other >= 0) counts[cell(one, other)] = times(one, other) + 1;
  }
  return times;
}
