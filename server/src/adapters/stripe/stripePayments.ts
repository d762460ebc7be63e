import { Refusal } from '@league/contract';
import Stripe from 'stripe';
import type { Clock } from '../../ports/clock.ts';
import type { Payments } from '../../ports/payments.ts';
import { listOpenCheckouts, openCheckout } from './checkout.ts';
import { readSubscription } from './readSubscription.ts';

export interface StripeAccount {
  secretKey: string;
  webhookSecret: string;
  address?: { host: string; port: number; protocol: 'http' | 'https' };
}

export function createStripePayments(account: StripeAccount, clock: Clock): Payments {
  const stripe = new Stripe(account.secretKey, {
    timeout: 10_000,
    telemetry: false,
    ...account.address,
  });

  return {
    async createCustomer({ id, name }) {
      return (await stripe.customers.create({ name, metadata: { clubId: id } })).id;
    },
    openCheckout: (checkout) => openCheckout(stripe, checkout, clock.now()),
    async openPortal(customer, returnUrl) {
      return (await stripe.billingPortal.sessions.create({ customer, return_url: returnUrl })).url;
    },
    async findSubscription(customer) {
      const { data } = await stripe.subscriptions.list({ customer });
      return data.map(readSubscription).find(Boolean);
    },
    readWebhook(body, signature) {
      try {
        const { data } = stripe.webhooks.constructEvent(body, signature, account.webhookSecret);
        const { customer } = data.object as { customer?: string | null };
        return customer ?? undefined;
      } catch {
        throw Refusal.ofField('Stripe-Signature', 'This is not an event that Stripe signed');
      }
    },
    async closeCustomer(customer) {
      try {
        for (const { id } of await listOpenCheckouts(stripe, customer))
          await stripe.checkout.sessions.expire(id);
        // Stripe cancels a deleted customer's subscriptions and forgets their cards.
        await stripe.customers.del(customer);
      } catch (error) {
        const isGone =
          error instanceof Stripe.errors.StripeError && error.code === 'resource_missing';
        if (!isGone) throw error;
      }
    },
  };
}
