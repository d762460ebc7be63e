import { Refusal } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { forgetPlansToPlay } from '../entryRequests/forgetPlans.ts';
import { endStreamsOf, publishChange } from '../live/signals.ts';
import { lockAsAdmin } from './lastAdmin.ts';
import { lockMembership, moveAccount } from './linking.ts';

/** What is a person's own, and so follows their account. Matches stay with the name. */
const BELONGINGS = [
  ['photos', 'uploaderId'],
  ['photoReports', 'reporterId'],
  ['hiddenMembers', 'viewerId'],
  ['hiddenMembers', 'memberId'],
  ['sharedNumbers', 'memberId'],
  ['announcements', 'authorId'],
] as const;

/** Puts right a link that an approval missed or got wrong. With no name, they start afresh. */
export async function relinkMember(
  ctx: ClubContext,
  id: string,
  listedId: string | null,
): Promise<void> {
  await lockAsAdmin(ctx);
  const from = await lockMembership(ctx, id);
  if (!listedId && !from.listedName) return;
  const to = await lockMembership(ctx, listedId ?? (await addPlace(ctx, from.name)));
  if (from.status !== 'active' || !from.userId) throw Refusal.notFound();
  if (!from.canRelink)
    throw new Refusal('conflict', `${from.name} is in a competition under their own name already`);

  await moveAccount(ctx, from, to);
  await moveBelongings(ctx, from.id, to.id);
  if (!from.listedName) await forgetPlansToPlay(ctx, { id, clubId: ctx.club.id });
  await publishChange(ctx, ctx.club.id, { topic: 'members' });
  await endStreamsOf(ctx, id);
}

async function addPlace({ db, club, now }: ClubContext, name: string): Promise<string> {
  const { id } = await db
    .insertInto('memberships')
    .values({ clubId: club.id, name, status: 'active', joinedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function moveBelongings({ db }: ClubContext, fromId: string, toId: string): Promise<void> {
  await db.deleteFrom('hiddenMembers').where('memberId', '=', toId).execute();
  for (const [table, column] of BELONGINGS)
    await db.updateTable(table).set(column, toId).where(column, '=', fromId).execute();
}
