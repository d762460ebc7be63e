import { Refusal, type api, type Body } from '@league/contract';
import type { ClubContext, UserContext } from '../../context.ts';
import { anyOf } from '../../db/expressions.ts';
import { publishChange } from '../live/signals.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { lockAsAdmin } from './lastAdmin.ts';
import { linkApplicant } from './linking.ts';

/** Anyone whom another admin has already dealt with is left as they are. */
export async function decideApplicants(
  ctx: ClubContext,
  { memberIds, decision, links = [] }: Body<typeof api.decideApplicants>,
): Promise<void> {
  const { db, club, now } = ctx;
  await lockAsAdmin(ctx);
  const known = await db
    .selectFrom('memberships')
    .select('id')
    .where('clubId', '=', club.id)
    .where('id', '=', anyOf(memberIds))
    .execute();
  if (known.length < memberIds.length) throw Refusal.notFound();

  const linked = [];
  for (const link of links) {
    if (decision !== 'approve' || !memberIds.includes(link.applicantId))
      throw Refusal.ofField('links', 'Only someone who is being approved can be linked');
    if (await linkApplicant(ctx, link)) linked.push(link.memberId);
  }

  const decided = await db
    .updateTable('memberships')
    .set({ status: decision === 'approve' ? 'active' : 'declined', joinedAt: now })
    .where('id', '=', anyOf(memberIds))
    .where('status', '=', 'pending')
    .returning('id')
    .execute();
  if (decision === 'approve') {
    await notifyMembers(
      ctx,
      { memberIds: [...linked, ...decided.map(({ id }) => id)] },
      {
        title: club.name,
        body: "You're in. Your request to join was approved.",
        data: { type: 'approval', id: club.id, clubId: club.id },
      },
    );
  } else {
    await notifyMembers(
      ctx,
      { declinedIds: decided.map(({ id }) => id) },
      {
        title: club.name,
        body: 'Your request to join was declined.',
        data: { type: 'decline', id: club.id, clubId: club.id },
      },
    );
  }
  await publishChange(ctx, club.id, { topic: 'members' });
}

export async function dropApplication(ctx: UserContext, memberId: string): Promise<void> {
  const { clubId } = await ctx.db
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where('id', '=', memberId)
    .where('userId', '=', ctx.userId)
    .where('status', '!=', 'active')
    .returning('clubId')
    .executeTakeFirstOrThrow(Refusal.notFound);
  await publishChange(ctx, clubId, { topic: 'members' });
}
