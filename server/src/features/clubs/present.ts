import type { Club } from '@league/contract';

export const CLUB_COLUMNS = [
  'clubs.id',
  'clubs.name',
  'clubs.sports',
  'clubs.timeZone',
  'clubs.subscriptionStatus',
  'clubs.subscriptionUntil',
] as const;

/** A club whose time has run out is expired, with no job needed to say so. */
export function presentClub(stored: Club, now: Date): Club {
  const hasRunOut =
    stored.subscriptionUntil !== null && stored.subscriptionUntil <= now.toISOString();
  return hasRunOut ? { ...stored, subscriptionStatus: 'expired' } : stored;
}
