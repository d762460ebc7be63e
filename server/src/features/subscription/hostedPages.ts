import { api, Refusal, type Body, type ReturnPlace } from '@league/contract';
import { DAY_MS, later } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { lookUpSubscription, PAYMENT_CALLS } from './lookUp.ts';
import { findCustomerId, findGrant, findPayment, paymentsOf, planOnOffer } from './queries.ts';

// The furthest that Stripe will put off a first payment.
const LONGEST_WAIT_MS = 730 * DAY_MS;

export const SUBSCRIPTION_PAGE = '/subscription';

export async function openCheckout(
  ctx: ClubContext,
  { pricePence, returnTo }: Body<typeof api.openCheckout>,
): Promise<{ url: string }> {
  const { club, now } = ctx;
  const payments = paymentsOf(ctx);
  const plan = planOnOffer(ctx);
  if (pricePence !== plan.pricePence)
    throw Refusal.ofField('pricePence', 'The price has changed. Check it and try again');
  const grant = await findGrant(ctx, club.id);
  if (!grant) throw new Refusal('conflict', 'Start the free trial first');
  if (grant.endsAt > later(now, LONGEST_WAIT_MS))
    throw new Refusal('conflict', 'This club has nothing to pay for two years or more');

  await ctx.throttles.count(PAYMENT_CALLS, club.id);
  const customerId = (await findCustomerId(ctx, club.id)) ?? (await addCustomer(ctx));
  const url = await payments.openCheckout({
    customerId,
    clubId: club.id,
    plan,
    freeUntil: new Date(grant.endsAt),
    returnUrl: returnUrl(ctx, returnTo),
  });
  // Asked last: only now can no earlier checkout still be paid.
  await lookUpSubscription(ctx, customerId);
  if (await findPayment(ctx, club.id))
    throw new Refusal('conflict', 'This club already has a subscription');
  return { url };
}

export async function openPortal(
  ctx: ClubContext,
  returnTo: ReturnPlace,
): Promise<{ url: string }> {
  const customerId = await findCustomerId(ctx, ctx.club.id);
  if (!customerId) throw new Refusal('conflict', 'This club has not paid by card');
  await ctx.throttles.count(PAYMENT_CALLS, ctx.club.id);
  return { url: await paymentsOf(ctx).openPortal(customerId, returnUrl(ctx, returnTo)) };
}

/** When two admins get here at once, both go on with the customer that was stored first. */
async function addCustomer(ctx: ClubContext): Promise<string> {
  const clubId = ctx.club.id;
  const { id } = await ctx.db
    .insertInto('customers')
    .values({ id: await paymentsOf(ctx).createCustomer(ctx.club), clubId })
    .onConflict((conflict) => conflict.column('clubId').doUpdateSet({ clubId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

function returnUrl({ settings }: ClubContext, place: ReturnPlace): string {
  return settings.PUBLIC_URL + (place === 'app' ? api.returnToApp.path : SUBSCRIPTION_PAGE);
}
