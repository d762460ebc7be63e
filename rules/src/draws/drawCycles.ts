import { fillRounds } from './fillRounds.ts';
import { playersIn } from './meetings.ts';
import type { Cycle, DrawMethod } from './methods.ts';
import type { Fixture } from './roundRobin.ts';

export interface DrawnMatch extends Fixture {
  cycle: number;
  /** Counted from 1, and on through every cycle. */
  round: number;
}

export interface EarlierMatch extends DrawnMatch {
  isPlayed: boolean;
  /** Its round's last day has gone. */
  isPast: boolean;
}

/**
 * Every match that `ids` should have, given those drawn `earlier`. A cycle that hasn't begun is
 * drawn afresh. One that is under way keeps its played matches, and changes no more than it must.
 */
export function drawCycles(
  method: DrawMethod,
  ids: readonly string[],
  cycleCount: number,
  earlier: readonly EarlierMatch[] = [],
): DrawnMatch[] {
  const rounds: { cycle: number; matches: Fixture[] }[] = [];
  let previous: Fixture[] = [];

  for (let number = 1; number <= cycleCount; number += 1) {
    const cycle = { ids, number, previous, isLast: number === cycleCount };
    const own = earlier.filter((match) => match.cycle === number);
    const drawn = own.some(isSettled)
      ? carryOn(method, cycle, own)
      : method.afresh(cycle).map(({ matches }) => matches);
    for (const matches of drawn) if (matches.length > 0) rounds.push({ cycle: number, matches });
    previous = drawn.flat();
  }
  return rounds.flatMap(({ cycle, matches }, index) =>
    matches.map(({ sideA, sideB }) => ({ cycle, round: index + 1, sideA, sideB })),
  );
}

function carryOn(method: DrawMethod, cycle: Cycle, earlier: EarlierMatch[]): Fixture[][] {
  const current = new Set(cycle.ids);
  const rounds = inRounds(
    earlier.filter((match) => match.isPlayed || playersIn(match).every((id) => current.has(id))),
  );
  const waiting = new Set<Fixture>(rounds.flat().filter((match) => !isSettled(match)));
  const toPlay = method.remainder(cycle, rounds.flat().filter(isSettled), [...waiting]);
  if (toPlay.every((match) => waiting.has(match))) return rounds;

  const past = rounds.filter(([first]) => first?.isPast);
  const open = rounds.filter(([first]) => !first?.isPast).map((round) => round.filter(isSettled));
  return [...past, ...fillRounds(open, toPlay)];
}

/** An overdue match stays as it is too, since it may well have been played. */
function isSettled({ isPlayed, isPast }: EarlierMatch): boolean {
  return isPlayed || isPast;
}

function inRounds(matches: EarlierMatch[]): EarlierMatch[][] {
  const rounds: Record<number, EarlierMatch[]> = {};
  for (const match of matches) (rounds[match.round] ??= []).push(match);
  return Object.values(rounds);
}
