import { keyOfMeeting, playersIn } from './meetings.ts';
import { mendRotation, unusedPairs } from './mendRotation.ts';
import { rotatingDoubles } from './rotatingDoubles.ts';
import { returnLeg, roundRobin, type Fixture, type Round } from './roundRobin.ts';

/** One time through the draw. */
export interface Cycle {
  ids: readonly string[];
  /** Counted from 1. */
  number: number;
  isLast: boolean;
  /** The matches of the cycle before. */
  previous: readonly Fixture[];
}

export interface DrawMethod {
  afresh: (cycle: Cycle) => Round[];
  /** What is left to play of a cycle that is under way, with all of `waiting` that can stay. */
  remainder: (cycle: Cycle, settled: Fixture[], waiting: Fixture[]) => Fixture[];
}

/** Everyone plays everyone. A second cycle is the return leg. */
export const ALL_PLAY_ALL: DrawMethod = {
  afresh: ({ ids, number }) => (number % 2 === 1 ? roundRobin(ids) : returnLeg(roundRobin(ids))),

  remainder(cycle, settled, waiting) {
    const drawn = new Set([...settled, ...waiting].map(keyOfMeeting));
    const wanted = ALL_PLAY_ALL.afresh(cycle).flatMap(({ matches }) => matches);
    return [...waiting, ...wanted.filter((match) => !drawn.has(keyOfMeeting(match)))];
  },
};

/** Everyone partners everyone. */
export const ROTATING_PAIRS: DrawMethod = {
  afresh({ ids, number, previous }) {
    // Moving on two places a cycle gives everyone their turn in the pair that is left over.
    const turn = ids.length - ((2 * (number - 1)) % ids.length);
    const [leftOver = []] = unusedPairs(ids.filter(playsIn(previous)), previous);
    return rotatingDoubles([...new Set([...leftOver, ...ids.slice(turn), ...ids])]);
  },

  remainder({ ids, isLast }, settled, waiting) {
    // A newcomer doesn't reopen a cycle that the others have moved on from.
    const players = isLast ? ids : ids.filter(playsIn([...settled, ...waiting]));
    return mendRotation(players, settled, waiting);
  },
};

function playsIn(matches: readonly Fixture[]): (id: string) => boolean {
  const players = new Set(matches.flatMap(playersIn));
  return (id) => players.has(id);
}
