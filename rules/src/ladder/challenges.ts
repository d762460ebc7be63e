import { addDays, daysBetween, type Day } from '../days.ts';

export interface ChallengeRules {
  /** How many rungs above a challenge may go. */
  reach: number;
  daysToPlay: number;
  /** How long two who have met wait before either may challenge the other. */
  rematchDays: number;
}

export const USUAL_CHALLENGE: ChallengeRules = { reach: 3, daysToPlay: 14, rematchDays: 0 };
export const MOST_CHALLENGE: ChallengeRules = { reach: 10, daysToPlay: 90, rematchDays: 90 };

/** The first day on which a challenger may claim a walkover: the one after the last day to play. */
export function walkoverDay({ daysToPlay }: ChallengeRules, challengedOn: Day): Day {
  return addDays(challengedOn, daysToPlay + 1);
}

/** 0 once two who last met on `metOn` may meet again. */
export function daysUntilRematch({ rematchDays }: ChallengeRules, metOn: Day, today: Day): number {
  return Math.max(0, rematchDays - daysBetween(metOn, today));
}

/** What follows "someone": "up to 3 rungs above you". */
export function describeReach(reach: number): string {
  return reach === 1 ? 'on the rung above you' : `up to ${reach} rungs above you`;
}
