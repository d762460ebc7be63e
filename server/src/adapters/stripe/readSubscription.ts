import type { PaymentState } from '@league/contract';
import type Stripe from 'stripe';
import type { PaidSubscription } from '../../ports/payments.ts';

/** Nothing for one that never started, has ended, or has a status that we don't know. */
export function readSubscription(subscription: Stripe.Subscription): PaidSubscription | undefined {
  const { status, items, cancel_at: cancelAt } = subscription;
  const [item] = items.data;
  if (!item) return undefined;
  const paid = (state: PaymentState, seconds: number): PaidSubscription => ({
    state,
    dueAt: new Date(seconds * 1000).toISOString(),
    pricePence: item.price.unit_amount ?? 0,
  });

  // Stripe starts the new period whether or not it was paid for.
  if (status === 'past_due') return paid('overdue', item.current_period_start);
  if (status !== 'active' && status !== 'trialing') return undefined;

  const periodEnd = item.current_period_end;
  if (cancelAt !== null && cancelAt <= periodEnd) return paid('cancelled', cancelAt);
  if (subscription.cancel_at_period_end) return paid('cancelled', periodEnd);
  return paid(status === 'trialing' ? 'starting' : 'renewing', periodEnd);
}
