import { LIMITS, Refusal, type Person } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { lockOwnPhotos } from './lock.ts';

/** Whole, not paged, because the app checks every avatar against it. */
export function listHiddenMembers({ db, member }: ClubContext): Promise<Person[]> {
  return db
    .selectFrom('hiddenMembers as h')
    .innerJoin('memberships as m', 'm.id', 'h.memberId')
    .select(['m.id', 'm.name', 'm.photoUrl'])
    .where('h.viewerId', '=', member.id)
    .orderBy(sql`lower(m.name)`)
    .execute();
}

export async function hidePhotosOf(ctx: ClubContext, memberId: string): Promise<void> {
  const { db, club, member } = ctx;
  if (memberId === member.id) throw Refusal.ofField('memberId', "You can't hide your own photos");
  await db
    .selectFrom('memberships')
    .select('id')
    .where('clubId', '=', club.id)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(Refusal.notFound);

  await lockOwnPhotos(ctx);
  const hidden = await listHiddenMembers(ctx);
  if (hidden.some(({ id }) => id === memberId)) return;
  if (hidden.length >= LIMITS.hiddenMembers)
    throw new Refusal(
      'conflict',
      `You can hide the photos of ${LIMITS.hiddenMembers} members at most`,
    );
  await db
    .insertInto('hiddenMembers')
    .values({ clubId: club.id, viewerId: member.id, memberId })
    .execute();
}

export async function showPhotosOf({ db, member }: ClubContext, memberId: string): Promise<void> {
  await db
    .deleteFrom('hiddenMembers')
    .where('viewerId', '=', member.id)
    .where('memberId', '=', memberId)
    .execute();
}
