import { Refusal } from '@league/contract';
import type { ClubContext, Context } from '../../context.ts';
import { lockCompetition } from '../competitions/lock.ts';
import { forgetNumber } from '../contacts/commands.ts';
import { withdrawEntrant } from '../entrants/commands.ts';
import { forgetPlansToPlay } from '../entryRequests/forgetPlans.ts';
import { endStreamsOf, publishChange } from '../live/signals.ts';
import { lockAsAdmin, lockOwnPlace, lockPlace, refuseIfLastAdmin } from './lastAdmin.ts';
import type { Place } from './lastAdmin.ts';
import { setRole } from './roles.ts';

export async function removeMember(ctx: ClubContext, memberId: string): Promise<void> {
  await lockAsAdmin(ctx);
  const place = await lockPlace(ctx, ctx.club.id, memberId);
  if (place.status === 'removed') return;
  if (place.status !== 'active' && place.status !== 'guest') throw Refusal.notFound();
  await endMembership(ctx, place);
}

/** Naming a successor lets the last admin out even of an inactive club, whose roles are frozen. */
export async function leaveClub(ctx: ClubContext, successorId: string | undefined): Promise<void> {
  if (successorId) await setRole(ctx, successorId, 'admin');
  await endMembership(ctx, await lockOwnPlace(ctx));
}

/** Leaving, being removed and deleting an account all end here. */
export async function endMembership(ctx: Context, place: Place): Promise<void> {
  refuseIfLastAdmin(place);
  // First, so that anyone entering them in a competition has either finished or will be refused.
  await ctx.db
    .updateTable('memberships')
    .set({ status: 'removed', role: 'member', awayUntil: null, listedEmail: null })
    .where('id', '=', place.id)
    .execute();
  await withdrawEverywhere(ctx, place);
  await forgetNumber(ctx, place.id);
  // In this order, so that the last thing their app hears makes it look at its clubs again.
  await publishChange(ctx, place.clubId, { topic: 'members' });
  await endStreamsOf(ctx, place.id);
}

async function withdrawEverywhere(ctx: Context, { id, clubId }: Place): Promise<void> {
  const entries = ctx.db
    .selectFrom('entrantMembers as em')
    .innerJoin('entrants as e', 'e.id', 'em.entrantId')
    .innerJoin('competitions as c', 'c.id', 'em.competitionId')
    .select(['em.entrantId', 'em.competitionId'])
    .where('em.clubId', '=', clubId)
    .where('em.memberId', '=', id)
    .where('e.withdrawn', 'is', false)
    .where('c.status', '!=', 'finished')
    .orderBy('em.competitionId');

  for (const { competitionId } of await entries.execute())
    await lockCompetition(ctx, clubId, competitionId);
  // After the locks, as a period that closes or starts takes these rows in that order too.
  await forgetPlansToPlay(ctx, { id, clubId });
  // Read again: while we waited, a competition may have finished or an entrant been withdrawn.
  for (const { entrantId } of await entries.execute())
    await withdrawEntrant(ctx, clubId, entrantId);
}
