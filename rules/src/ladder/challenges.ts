import { addDays, type Day } from '../days.ts';

export const CHALLENGE = { reach: 3, daysToPlay: 14 } as const;

/** The first day on which a challenger may claim a walkover: the one after the last day to play. */
export function walkoverDay(challengedOn: Day): Day {
  return addDays(challengedOn, CHALLENGE.daysToPlay + 1);
}
