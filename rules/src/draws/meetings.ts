import type { Fixture } from './roundRobin.ts';

export function playersIn({ sideA, sideB }: Fixture): string[] {
  return [...sideA, ...sideB];
}

/** Each two who face one another. */
export function opponentsIn({ sideA, sideB }: Fixture): string[][] {
  return sideA.flatMap((a) => sideB.map((b) => [a, b]));
}

/** The same for the same people, in any order. */
export function keyOfSide(side: readonly string[]): string {
  return [...side].sort().join();
}

/** The same for the same two sides, whichever way round. */
export function keyOfMeeting({ sideA, sideB }: Fixture): string {
  return [keyOfSide(sideA), keyOfSide(sideB)].sort().join(' v ');
}
