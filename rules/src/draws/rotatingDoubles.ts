import { findBaseRound, type Quotas } from './baseRound.ts';
import type { Round } from './roundRobin.ts';

export const PLAYERS_IN_DOUBLES = 4;

/** A round's players in order: each four are a match, and each two a side. */
type LineUp = number[];

/** Turned once round the circle, such a round gives every pair of partners once. */
const ALL_PAIRS: Quotas = {
  partners: () => ({ least: 1, most: 1 }),
  opponents: () => ({ least: 1, most: 3 }),
};

/** How often the neighbours' rounds can make opponents of two players, by their distance. */
const MET_AS_NEIGHBOURS = [0, 1, 2, 1];

/** With an odd number of pairs, neighbours on the circle play in rounds of their own. */
const ALL_BUT_NEIGHBOURS: Quotas = {
  partners: (distance) => (distance === 1 ? { least: 0, most: 0 } : { least: 1, most: 1 }),
  opponents: (distance) => ({ least: 1, most: 3 - (MET_AS_NEIGHBOURS[distance] ?? 0) }),
};

const cyclesBySize = new Map<number, LineUp[]>();

/**
 * One cycle, in which everyone partners everyone once and opposes them one to three times. The
 * first two of `ids` play together first. If the number of pairs is odd, the last two are left over.
 */
export function rotatingDoubles(ids: readonly string[]): Round[] {
  if (ids.length < PLAYERS_IN_DOUBLES) return [];
  const cycle = cyclesBySize.get(ids.length) ?? cycleOf(ids.length);
  cyclesBySize.set(ids.length, cycle);

  return cycle.map((lineUp) => {
    const players = lineUp.map((index) => ids[index] as string);
    const playing = new Set(lineUp);
    return {
      matches: Array.from({ length: players.length / 4 }, (_, court) => ({
        sideA: players.slice(court * 4, court * 4 + 2),
        sideB: players.slice(court * 4 + 2, court * 4 + 4),
      })),
      resting: ids.filter((_, index) => !playing.has(index)),
    };
  });
}

/** Players sit in a circle of odd size, with any other at its centre, and move one seat a round. */
function cycleOf(count: number): LineUp[] {
  const circle = count % 2 === 1 ? count : count - 1;
  const onCourt = count - (count % 4);
  const hasOddPairs = count % 4 >= 2;
  const base = findBaseRound(count, circle, hasOddPairs ? ALL_BUT_NEIGHBOURS : ALL_PAIRS);
  const turns = Array.from({ length: circle }, (_, turn) =>
    base.slice(0, onCourt).map((seat) => (seat === circle ? seat : (seat + turn) % circle)),
  );
  if (!hasOddPairs) return renumbered(turns, []);

  const neighbours = (from: number, length: number): LineUp =>
    Array.from({ length }, (_, step) => (from + step) % circle);
  const rounds = [neighbours(1, onCourt), ...turns, neighbours(0, onCourt)];
  return count % 4 === 2
    ? renumbered(rounds, neighbours(onCourt, 2))
    : renumbered([...rounds, neighbours(onCourt, 4)], neighbours(onCourt + 1, 2));
}

/** Numbers the players in the order in which they first play, with `leftOver` last. */
function renumbered(rounds: LineUp[], leftOver: number[]): LineUp[] {
  const others = [...new Set(rounds.flat())].filter((seat) => !leftOver.includes(seat));
  const seats = [...others, ...leftOver];
  return rounds.map((lineUp) => lineUp.map((seat) => seats.indexOf(seat)));
}
