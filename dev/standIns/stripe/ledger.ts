import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@league/rules';
import type { Clock } from '@league/server/ports/clock.ts';

const MONTH_SECONDS = (30 * DAY_MS) / 1000;

export interface Session {
  id: string;
  customer: string;
  status: 'open' | 'complete' | 'expired';
  url: string;
  /** As it was asked for, by Stripe's form names. */
  params: Record<string, string>;
}

export interface Subscription {
  id: string;
  customer: string;
  status: string;
  cancel_at: number | null;
  cancel_at_period_end: boolean;
  items: { data: [Item] };
}

interface Item {
  current_period_start: number;
  current_period_end: number;
  price: { unit_amount: number };
}

/** What the stand-in remembers, newest first, for as long as it runs. */
export interface Ledger {
  sessions: Session[];
  subscriptions: Subscription[];
  deletedCustomers: Set<string>;
  nowSeconds: () => number;
}

export function createLedger(clock: Clock): Ledger {
  return {
    sessions: [],
    subscriptions: [],
    deletedCustomers: new Set(),
    nowSeconds: () => Math.floor(clock.now().getTime() / 1000),
  };
}

export const newId = (kind: string): string => `${kind}_${randomUUID().replaceAll('-', '')}`;

export const priceOf = ({ params }: Session): number =>
  Number(params['line_items[0][price_data][unit_amount]']);

export const trialEndOf = (params: Session['params']): number | undefined =>
  Number(params['subscription_data[trial_end]']) || undefined;

export function uncancelledOf({ subscriptions }: Ledger, customer?: string): Subscription[] {
  return subscriptions.filter((each) => each.customer === customer && each.status !== 'canceled');
}

export function completeSession(ledger: Ledger, session: Session): Subscription {
  const now = ledger.nowSeconds();
  const trialEnd = trialEndOf(session.params);
  const item = {
    current_period_start: now,
    current_period_end: trialEnd ?? now + MONTH_SECONDS,
    price: { unit_amount: priceOf(session) },
  };
  const subscription: Subscription = {
    id: newId('sub'),
    customer: session.customer,
    status: trialEnd ? 'trialing' : 'active',
    cancel_at: null,
    cancel_at_period_end: false,
    items: { data: [item] },
  };
  session.status = 'complete';
  ledger.subscriptions.unshift(subscription);
  return subscription;
}
