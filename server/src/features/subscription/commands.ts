import { isSubscribed, Refusal, type Club, type Subscription } from '@league/contract';
import { DAY_MS, later } from '@league/rules';
import type { ClubContext, Context } from '../../context.ts';
import { presentClub } from '../clubs/present.ts';
import { lockClub } from '../clubs/queries.ts';
import { resumeChallenges } from '../ladders/deadlines.ts';
import { publishChange } from '../live/signals.ts';
import { resumeConfirmationClocks } from '../results/autoConfirm.ts';
import { workOutSubscription } from './cover.ts';
import type { Cover } from './queries.ts';

export async function startTrial(ctx: ClubContext): Promise<Club> {
  const club = await lockClub(ctx, ctx.club.id);
  if (club.subscriptionStatus === 'trialing') return club;
  if (club.subscriptionStatus !== 'none')
    throw new Refusal('conflict', 'This club has had its free trial');
  return grantTime(ctx, club, {
    status: 'trialing',
    endsAt: later(ctx.now, ctx.settings.TRIAL_DAYS * DAY_MS),
  });
}

export async function grantTime(ctx: Context, locked: Club, grant: Cover): Promise<Club> {
  await ctx.db
    .insertInto('subscriptionGrants')
    .values({ clubId: locked.id, ...grant })
    .onConflict((conflict) => conflict.column('clubId').doUpdateSet({ ...grant, reminded: false }))
    .execute();
  return setSubscription(ctx, locked, await workOutSubscription(ctx, locked));
}

/** The one way in which a subscription changes. `locked` comes from `lockClub`. */
export async function setSubscription(
  ctx: Context,
  locked: Club,
  subscription: Subscription,
): Promise<Club> {
  await ctx.db.updateTable('clubs').set(subscription).where('id', '=', locked.id).execute();
  const club = presentClub({ ...locked, ...subscription }, ctx.now);
  if (isSubscribed(club) && !isSubscribed(locked) && locked.subscriptionUntil) {
    await resumeConfirmationClocks(ctx, club.id, locked.subscriptionUntil);
    await resumeChallenges(ctx, club, locked.subscriptionUntil);
  }
  await publishChange(ctx, club.id, { topic: 'club' });
  return club;
}
