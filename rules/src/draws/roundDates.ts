import { addDays, daysBetween, type Day } from '../days.ts';

export interface Dates {
  startDate: Day;
  endDate: Day | null;
}

/**
 * The last day of each round. Rounds share the dates evenly, or take a week each. If their number
 * has changed since the `earlier` days were set, those still to come share the days that are left.
 */
export function roundDates(
  dates: Dates,
  roundCount: number,
  earlier: readonly Day[],
  today: Day,
): Day[] {
  if (earlier.length === roundCount) return [...earlier];
  if (earlier.length === 0) return spread(dates, roundCount);

  const { startDate, endDate } = dates;
  const kept = earlier.filter((day) => !endDate || day < today).slice(0, roundCount);
  const firstFree = [startDate, today, ...kept.map((day) => addDays(day, 1))].reduce(laterOf);
  const from = endDate && endDate < firstFree ? endDate : firstFree;
  return [...kept, ...spread({ startDate: from, endDate }, roundCount - kept.length)];
}

function spread({ startDate, endDate }: Dates, roundCount: number): Day[] {
  const days = endDate ? daysBetween(startDate, endDate) + 1 : roundCount * 7;
  return Array.from({ length: roundCount }, (_, index) =>
    addDays(startDate, Math.ceil((days * (index + 1)) / roundCount) - 1),
  );
}

function laterOf(one: Day, other: Day): Day {
  return one > other ? one : other;
}
