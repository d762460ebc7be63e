import { SPORTS, type Sport } from '@league/rules';
import type { InferType } from 'yup';
import { choice, distinctList, id, instant, line, list, record, words } from '../../fields.ts';
import { DEPARTURES, MEMBERSHIP_STATUSES, ROLES } from '../members/schemas.ts';
import { SUBSCRIPTION_STATUSES } from '../subscription/schemas.ts';

export const DEFAULT_TIME_ZONE = 'Europe/London';

/** "tableTennis" reads "Table tennis". */
export function nameSport(sport: Sport): string {
  return sport.charAt(0).toUpperCase() + sport.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();
}

export const clubDetails = record({
  name: line(60).min(3).required("Enter your club's name"),
  sports: distinctList(choice(SPORTS)).min(1, 'Choose at least one sport'),
  timeZone: line(60).test('timeZone', 'Use a zone like Europe/London', isTimeZone),
});
export type ClubDetails = InferType<typeof clubDetails>;

export const club = record({
  id: id(),
  name: words(),
  sports: list(choice(SPORTS)),
  timeZone: words(),
  subscriptionStatus: choice(SUBSCRIPTION_STATUSES),
  subscriptionUntil: instant().nullable(),
});
export type Club = InferType<typeof club>;

export const membership = record({
  id: id(),
  role: choice(ROLES),
  status: choice(MEMBERSHIP_STATUSES),
  departure: choice(DEPARTURES),
  club,
});
export type Membership = InferType<typeof membership>;

function isTimeZone(timeZone = DEFAULT_TIME_ZONE): boolean {
  // Node also takes "+01:00", which a phone can't format with, and reads "BST" as Bangladesh.
  if (!timeZone.includes('/') && timeZone !== 'UTC') return false;
  try {
    return Boolean(new Intl.DateTimeFormat('en-GB', { timeZone }));
  } catch {
    return false;
  }
}
