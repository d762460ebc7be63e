import type { Clock } from '@league/server/ports/clock.ts';

/** Runs like the real one, from wherever it is put. */
export interface MovableClock extends Clock {
  advance: (ms: number) => void;
  set: (instant: Date) => void;
}

export function createMovableClock(): MovableClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance(ms) {
      offset += ms;
    },
    set(instant) {
      offset = instant.getTime() - Date.now();
    },
  };
}
