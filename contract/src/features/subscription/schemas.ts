import { dayIn, type Day } from '@league/rules';
import type { InferType } from 'yup';
import { choice, flag, instant, record, whole, words } from '../../fields.ts';

export const SUBSCRIPTION_STATUSES = ['none', 'trialing', 'active', 'expired'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const CLUB_INACTIVE = 'Club subscription inactive';

export interface Subscription {
  subscriptionStatus: SubscriptionStatus;
  subscriptionUntil: string | null;
}

export function isSubscribed({ subscriptionStatus }: Subscription): boolean {
  return subscriptionStatus === 'trialing' || subscriptionStatus === 'active';
}

/** One that runs until midnight has the day before as its last. */
export function lastDayOf(subscriptionUntil: string, timeZone: string): Day {
  return dayIn(timeZone, new Date(Date.parse(subscriptionUntil) - 1));
}

/** "£19.00". */
export function namePrice(pence: number): string {
  return (pence / 100).toLocaleString('en-GB', { style: 'currency', currency: 'GBP' });
}

/** Where a payment page sends people when they are done. */
export const returnPlace = choice(['app', 'browser']);
export type ReturnPlace = InferType<typeof returnPlace>;

export const APP_RETURN_LINK = 'racketleague://back-from-paying';

/** `starting` has a card and no payment yet. `cancelled` runs to the end of what was paid for. */
const paymentState = choice(['starting', 'renewing', 'overdue', 'cancelled']);
export type PaymentState = InferType<typeof paymentState>;

export const plan = record({
  name: words(),
  currency: choice(['GBP']),
  pricePence: whole(),
  interval: choice(['month', 'year']),
  trialDays: whole(),
  canStartTrial: flag(),
  takesCards: flag(),
  renewalEmail: words().nullable(),
  payment: record({ state: paymentState, dueAt: instant() }).nullable(),
});
export type Plan = InferType<typeof plan>;
