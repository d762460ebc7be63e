import { keyOfMeeting, keyOfSide } from '../draws/meetings.ts';
import { rotatingDoubles } from '../draws/rotatingDoubles.ts';
import { roundRobin, type Fixture, type Round } from '../draws/roundRobin.ts';
import { freshestLineUp } from './freshestLineUp.ts';
import { chooseResting, presentIn } from './rests.ts';

export const PAIRINGS = ['americano', 'mexicano'] as const;
export type Pairing = (typeof PAIRINGS)[number];

export interface Turnout {
  /** Who is here, in the order in which they came. */
  present: readonly string[];
  courts: number;
  sideSize: 1 | 2;
}

export interface NightSoFar extends Turnout {
  earlier: readonly Round[];
  /** Everyone who is present, in the order of the table. */
  ranked: readonly string[];
}

const PAIR_UP: Record<Pairing, (night: NightSoFar, resting: string[]) => Fixture[]> = {
  americano(night, resting) {
    const { present, sideSize, earlier } = night;
    const playing = present.filter((id) => !resting.includes(id));
    const drawn = earlier.flatMap(({ matches }) => matches);
    return (
      fromFullCycle(night, resting, drawn) ??
      byCourt(freshestLineUp(playing, sideSize, drawn), sideSize).map((court) => ({
        sideA: court.slice(0, sideSize),
        sideB: court.slice(sideSize),
      }))
    );
  },

  // First and fourth play second and third. In singles, that leaves first to play second.
  mexicano({ ranked, sideSize }, resting) {
    const playing = ranked.filter((id) => !resting.includes(id));
    return byCourt(playing, sideSize).map((court) => ({
      sideA: [...court.slice(0, 1), ...court.slice(3)],
      sideB: court.slice(1, 3),
    }));
  },
};

/** A club night's next round, with its matches in the order of their courts. */
export function nextRound(pairing: Pairing, night: NightSoFar): Round {
  const resting = chooseResting(night.present, restingCount(night), night.earlier);
  return { matches: PAIR_UP[pairing](night, resting), resting };
}

export function courtsInUse({ present, courts, sideSize }: Turnout): number {
  return Math.min(courts, Math.floor(present.length / (2 * sideSize)));
}

export function restingCount(turnout: Turnout): number {
  return turnout.present.length - courtsInUse(turnout) * 2 * turnout.sideSize;
}

/** Whether a round still has the people and the courts that it was drawn for. */
export function suitsTurnout(round: Round, turnout: Turnout): boolean {
  return (
    round.matches.length === courtsInUse(turnout) &&
    keyOfSide(presentIn(round)) === keyOfSide(turnout.present)
  );
}

/**
 * A league's cycle repeats nobody until all have met, which drawing a round at a time can't promise.
 * So a night follows it for as long as the same people stay, with one at most resting.
 */
function fromFullCycle(
  { present, sideSize, earlier }: NightSoFar,
  resting: string[],
  drawn: Fixture[],
): Fixture[] | undefined {
  if (resting.length > 1) return undefined;
  const cycle = sideSize === 1 ? roundRobin(present) : rotatingDoubles(present);
  const meetings = new Set(cycle.flatMap(({ matches }) => matches.map(keyOfMeeting)));
  const isUnbroken =
    earlier.every((round) => suitsTurnout(round, { present, sideSize, courts: Infinity })) &&
    drawn.every((match) => meetings.has(keyOfMeeting(match)));
  const suitable = cycle.filter((round) => keyOfSide(round.resting) === keyOfSide(resting));
  return isUnbroken ? suitable[earlier.length % suitable.length]?.matches : undefined;
}

function byCourt(lineUp: readonly string[], sideSize: number): string[][] {
  const size = 2 * sideSize;
  return Array.from({ length: lineUp.length / size }, (_, court) =>
    lineUp.slice(court * size, (court + 1) * size),
  );
}
