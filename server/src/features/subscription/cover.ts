import { isSubscribed, type Club, type Subscription } from '@league/contract';
import { DAY_MS, later } from '@league/rules';
import type { Context } from '../../context.ts';
import type { PaidSubscription } from '../../ports/payments.ts';
import { findGrant, findPayment, type Cover } from './queries.ts';

/** Covers both a card that is being tried again and a renewal that we hear of late. */
const GRACE_MS = 7 * DAY_MS;

/** A club is subscribed for as long as the later of what it was given and what it has paid for. */
export async function workOutSubscription(ctx: Context, club: Club): Promise<Subscription> {
  const now = ctx.now.toISOString();
  const payment = await findPayment(ctx, club.id);
  const [longest] = [await findGrant(ctx, club.id), payment && coverFrom(payment)]
    .filter((cover) => cover !== undefined)
    .sort((a, b) => b.endsAt.localeCompare(a.endsAt));

  if (longest && longest.endsAt > now)
    return { subscriptionStatus: longest.status, subscriptionUntil: longest.endsAt };
  // However late the news, this is when the club stopped. The 48 hours pause from here.
  if (isSubscribed(club)) return { subscriptionStatus: 'expired', subscriptionUntil: now };
  return { subscriptionStatus: club.subscriptionStatus, subscriptionUntil: club.subscriptionUntil };
}

function coverFrom({ state, dueAt }: PaidSubscription): Cover {
  return {
    status: state === 'starting' ? 'trialing' : 'active',
    endsAt: state === 'cancelled' ? dueAt : later(new Date(dueAt), GRACE_MS),
  };
}
