import { addDays, daysBetween, type Day } from '../days.ts';

export interface Dates {
  startDate: Day;
  endDate: Day | null;
}

/** The last day of a round, counted from 1. Rounds share the dates evenly, or take a week each. */
export function roundDueOn({ startDate, endDate }: Dates, round: number, roundCount: number): Day {
  const days = endDate ? daysBetween(startDate, endDate) + 1 : roundCount * 7;
  return addDays(startDate, Math.ceil((days * round) / roundCount) - 1);
}
