import type { Slot } from '@league/contract';
import { addDays, type Day } from '@league/rules';

const DAYS_OFFERED = 42;
const MINUTES_IN_DAY = 24 * 60;

/** Courts are often booked in 40 or 45 minutes, which this step reaches from any half hour. */
export const NUDGE_MINUTES = 5;

/** Twelve in each, which fill the pad's rows at any width. */
export const TIMES_OF_DAY = {
  Morning: halfHours(6, 12),
  Afternoon: halfHours(12, 18),
  Evening: halfHours(17, 23),
};
export type PartOfDay = keyof typeof TIMES_OF_DAY;

export function daysToOffer(today: Day, endDate: Day | null): Day[] {
  const days = Array.from({ length: DAYS_OFFERED }, (_, ahead) => addDays(today, ahead));
  return days.filter((day) => !endDate || day <= endDate);
}

export function isSameSlot(one: Slot, other: Slot): boolean {
  return one.day === other.day && one.time === other.time;
}

/** It never crosses midnight. */
export function nudged(slot: Slot, by: number): Slot {
  const minutes = Number(slot.time.slice(0, 2)) * 60 + Number(slot.time.slice(3)) + by;
  return minutes < 0 || minutes >= MINUTES_IN_DAY ? slot : { ...slot, time: onTheClock(minutes) };
}

function halfHours(from: number, until: number): string[] {
  return Array.from({ length: (until - from) * 2 }, (_, half) => onTheClock(from * 60 + half * 30));
}

function onTheClock(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => `${part}`.padStart(2, '0'))
    .join(':');
}
