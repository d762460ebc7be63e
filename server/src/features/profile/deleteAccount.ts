import { FORMER_MEMBER } from '@league/contract';
import type { UserContext } from '../../context.ts';
import { endEverySession } from '../accounts/sessions.ts';
import { closeClub } from '../clubs/closeClub.ts';
import { lockPlace } from '../members/lastAdmin.ts';
import { endMembership } from '../members/leaving.ts';
import { deletePhotosOfUser } from '../photos/removal.ts';

/** The memberships stay, with nothing of the person in them, so that others' history is whole. */
export async function deleteAccount(ctx: UserContext): Promise<void> {
  const { db, userId } = ctx;
  // The lock keeps them from joining a club meanwhile.
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return;

  await endEverySession(ctx, userId);
  await quitEveryClub(ctx);
  await deletePhotosOfUser(ctx, userId);
  await db
    .updateTable('memberships')
    .set({
      userId: null,
      name: FORMER_MEMBER,
      listedName: null,
      photoUrl: null,
      status: 'removed',
      accountDeleted: true,
    })
    .where('userId', '=', userId)
    .execute();
  await db.deleteFrom('emailedCodes').where('email', '=', user.email).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

async function quitEveryClub(ctx: UserContext): Promise<void> {
  // Locked in a steady order, so that two people with clubs in common never wait on each other.
  const memberships = await ctx.db
    .selectFrom('memberships as m')
    .innerJoin('clubs', 'clubs.id', 'm.clubId')
    .select(['m.id', 'm.clubId'])
    .where('m.userId', '=', ctx.userId)
    .orderBy('m.clubId')
    .forNoKeyUpdate('clubs')
    .execute();

  for (const { id, clubId } of memberships) {
    const place = await lockPlace(ctx, clubId, id);
    if (place.departure === 'close') await closeClub(ctx, place);
    else await endMembership(ctx, place);
  }
}
