import { addDays, daysBetween, type Day } from '../days.ts';

export interface PeriodDates {
  startDate: Day;
  endDate: Day | null;
}

/**
 * The next period is as long as the last and follows straight on, so months stay months. After one
 * that is closed well before or after its end, it starts today.
 */
export function nextDates({ startDate, endDate }: PeriodDates, today: Day): PeriodDates {
  if (!endDate) return { startDate: today, endDate: null };
  const dayAfter = addDays(endDate, 1);
  const days = daysBetween(startDate, dayAfter);
  const start = Math.abs(daysBetween(dayAfter, today)) <= days / 4 ? dayAfter : today;
  const startAfterNext = [startDate, dayAfter, start].every((day) => day.endsWith('-01'))
    ? firstDayOf(monthOf(start) + monthOf(dayAfter) - monthOf(startDate))
    : addDays(start, days);
  return { startDate: start, endDate: addDays(startAfterNext, -1) };
}

/** Months since the year 0. */
function monthOf(day: Day): number {
  const date = new Date(day);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

function firstDayOf(month: number): Day {
  return `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
}
