import { isSubscribed, type Club } from '@league/contract';
import { timeIn } from '@league/rules';
import type { Context } from '../../context.ts';
import { CLUB_COLUMNS, presentClub } from '../clubs/present.ts';

const DAYTIME = { from: '09:00', until: '20:00' };

/** The clubs, of all or of the one given, that are active and in which it is daytime. */
export async function clubsToChase({ db, now }: Context, onlyId?: string): Promise<Club[]> {
  const clubs = db.selectFrom('clubs').select(CLUB_COLUMNS);
  const stored = await (onlyId ? clubs.where('id', '=', onlyId) : clubs).execute();
  return stored
    .map((club) => presentClub(club, now))
    .filter((club) => isSubscribed(club) && isDaytime(timeIn(club.timeZone, now)));
}

function isDaytime(time: string): boolean {
  return time >= DAYTIME.from && time < DAYTIME.until;
}
