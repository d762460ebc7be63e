import type { InferType } from 'yup';
import { choice, flag, record, whole, words } from '../../fields.ts';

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

export const plan = record({
  name: words(),
  currency: choice(['GBP']),
  pricePence: whole(),
  interval: choice(['month', 'year']),
  trialDays: whole(),
  canStartTrial: flag(),
});
export type Plan = InferType<typeof plan>;
