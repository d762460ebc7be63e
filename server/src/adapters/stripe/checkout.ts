import { HOUR_MS } from '@league/rules';
import type Stripe from 'stripe';
import type { Checkout } from '../../ports/payments.ts';

// Stripe refuses a trial that ends within 48 hours. The extra hour allows for clocks that differ.
const SHORTEST_TRIAL_MS = 49 * HOUR_MS;

/** These give a club nothing, but paying an old invoice would start them again. */
const DORMANT: readonly string[] = ['incomplete', 'unpaid', 'paused'];

export async function openCheckout(stripe: Stripe, checkout: Checkout, now: Date): Promise<string> {
  const customer = checkout.customerId;
  const created = await stripe.checkout.sessions.create(describeCheckout(checkout, now));

  // Requests that overlap agree on which is newest, so one is left to pay with no lock held.
  const [newest = created, ...older] = await listOpenCheckouts(stripe, customer);
  for (const { id } of older) await expireCheckout(stripe, id);
  for (const { id, status } of (await stripe.subscriptions.list({ customer })).data) {
    if (DORMANT.includes(status)) await stripe.subscriptions.cancel(id);
  }

  if (!newest.url) throw new Error('Stripe gave a checkout with no address');
  return newest.url;
}

/** Newest first. */
export function listOpenCheckouts(
  stripe: Stripe,
  customer: string,
): Promise<Stripe.Checkout.Session[]> {
  return stripe.checkout.sessions
    .list({ customer, status: 'open' })
    .autoPagingToArray({ limit: 10_000 });
}

async function expireCheckout(stripe: Stripe, id: string): Promise<void> {
  try {
    await stripe.checkout.sessions.expire(id);
  } catch (error) {
    // It may have been paid, or expired by another request, since it was listed.
    if ((await stripe.checkout.sessions.retrieve(id)).status === 'open') throw error;
  }
}

function describeCheckout(
  { customerId, clubId, plan, freeUntil, returnUrl }: Checkout,
  now: Date,
): Stripe.Checkout.SessionCreateParams {
  const trialEnd = Math.max(freeUntil.getTime(), now.getTime() + SHORTEST_TRIAL_MS);
  return {
    mode: 'subscription',
    customer: customerId,
    line_items: [
      {
        quantity: 1,
        price_data: {
          currency: plan.currency.toLowerCase(),
          unit_amount: plan.pricePence,
          recurring: { interval: plan.interval },
          product_data: { name: plan.name },
        },
      },
    ],
    // Stripe could otherwise charge a converted price, which is not the one that was shown.
    adaptive_pricing: { enabled: false },
    subscription_data: {
      metadata: { clubId },
      trial_end: freeUntil > now ? Math.ceil(trialEnd / 1000) : undefined,
    },
    success_url: returnUrl,
    cancel_url: returnUrl,
  };
}
