import {
  CLUB_INACTIVE,
  INVALID_INVITE,
  isSubscribed,
  Refusal,
  type Membership,
} from '@league/contract';
import type { UserContext } from '../../context.ts';
import { getMembership } from '../clubs/queries.ts';
import { publishChange } from '../live/signals.ts';
import { displayNameOf } from '../members/people.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { findOpenInvite } from './queries.ts';

/** Someone who left gets their old membership back, pending, and with it their history. */
export async function joinClub(ctx: UserContext, code: string): Promise<Membership> {
  const { db, userId, now } = ctx;
  const invite = await findOpenInvite(ctx, code);
  if (!invite) throw Refusal.ofField('code', INVALID_INVITE);
  const { clubId } = invite;

  const application = {
    name: displayNameOf(userId),
    role: 'member',
    status: 'pending',
    joinedAt: now,
  } as const;
  const applicant = await db
    .insertInto('memberships')
    .values({ clubId, userId, ...application })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'clubId'])
        .doUpdateSet(application)
        .where('memberships.status', 'in', ['declined', 'removed']),
    )
    .returning('name')
    .executeTakeFirst();

  const membership = await getMembership(ctx, clubId);
  if (!applicant) return membership;
  if (!isSubscribed(membership.club)) throw new Refusal('clubInactive', CLUB_INACTIVE);

  await db
    .updateTable('invites')
    .set((column) => ({ uses: column('uses', '+', 1) }))
    .where('id', '=', invite.id)
    .execute();
  await notifyMembers(
    ctx,
    { role: 'admin' },
    {
      title: membership.club.name,
      body: `${applicant.name} has asked to join.`,
      data: { type: 'joinRequest', id: membership.id, clubId },
    },
  );
  await publishChange(ctx, clubId, { topic: 'members' });
  return membership;
}
