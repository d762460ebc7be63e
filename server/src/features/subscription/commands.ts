import { isSubscribed, Refusal, type Club, type Subscription } from '@league/contract';
import { DAY_MS, later } from '@league/rules';
import type { ClubContext, Context } from '../../context.ts';
import { presentClub } from '../clubs/present.ts';
import { lockClub } from '../clubs/queries.ts';
import { publishChange } from '../live/signals.ts';
import { resumeConfirmationClocks } from '../results/autoConfirm.ts';

export async function startTrial(ctx: ClubContext): Promise<Club> {
  const club = await lockClub(ctx, ctx.club.id);
  if (club.subscriptionStatus === 'trialing') return club;
  if (club.subscriptionStatus !== 'none')
    throw new Refusal('conflict', 'This club has had its free trial');
  return setSubscription(ctx, club, {
    subscriptionStatus: 'trialing',
    subscriptionUntil: later(ctx.now, ctx.settings.TRIAL_DAYS * DAY_MS),
  });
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
  }
  await publishChange(ctx, club.id, { topic: 'club' });
  return club;
}
