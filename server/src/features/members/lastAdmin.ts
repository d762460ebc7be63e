import { Refusal, type Departure, type Role } from '@league/contract';
import type { ClubContext, Context } from '../../context.ts';
import { adminsOnly } from '../../http/authorise.ts';
import { lockClub } from '../clubs/queries.ts';
import { DEPARTURE } from './departure.ts';
import type { StoredStatus } from './tables.ts';

/** Someone's place in a club, which holds for as long as the club is locked. */
export interface Place {
  id: string;
  clubId: string;
  clubName: string;
  userId: string | null;
  role: Role;
  status: StoredStatus;
  departure: Departure;
}

export async function lockPlace(ctx: Context, clubId: string, memberId: string): Promise<Place> {
  const { name } = await lockClub(ctx, clubId);
  // A second statement, so that it sees all that was committed while we waited for the lock.
  const place = await ctx.db
    .selectFrom('memberships as m')
    .select(['m.id', 'm.clubId', 'm.userId', 'm.role', 'm.status', DEPARTURE])
    .where('m.clubId', '=', clubId)
    .where('m.id', '=', memberId)
    .executeTakeFirstOrThrow(Refusal.notFound);
  return { ...place, clubName: name };
}

/** Another admin may have removed the caller since their request was let in. */
export async function lockOwnPlace(ctx: ClubContext): Promise<Place> {
  const place = await lockPlace(ctx, ctx.club.id, ctx.member.id);
  if (place.status !== 'active') throw Refusal.notFound();
  return place;
}

export async function lockAsAdmin(ctx: ClubContext): Promise<Place> {
  const place = await lockOwnPlace(ctx);
  if (place.role !== 'admin') throw adminsOnly();
  return place;
}

export function refuseIfLastAdmin({ departure, clubName }: Place): void {
  if (departure === 'leave') return;
  const way = departure === 'handOver' ? 'Appoint another admin first' : 'Close the club instead';
  throw new Refusal('conflict', `You are the only admin of ${clubName}. ${way}`);
}
