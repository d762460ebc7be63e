import { Refusal, type Plan } from '@league/contract';
import type { ClubContext, Context } from '../../context.ts';
import { prepare } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import type { Checkout, PaidSubscription, Payments } from '../../ports/payments.ts';

/** A span for which a club is subscribed. */
export interface Cover {
  status: 'trialing' | 'active';
  endsAt: string;
}

export function planOnOffer({ settings }: Context): Checkout['plan'] {
  return {
    name: 'Club plan',
    currency: 'GBP',
    pricePence: settings.PLAN_PRICE_PENCE,
    interval: 'month',
  };
}

export async function getPlan(ctx: ClubContext): Promise<Plan> {
  const { club, settings, ports } = ctx;
  const offer = planOnOffer(ctx);
  const payment = await findPayment(ctx, club.id);
  return {
    ...offer,
    // A club goes on paying the price at which it subscribed.
    pricePence: payment?.pricePence ?? offer.pricePence,
    trialDays: settings.TRIAL_DAYS,
    canStartTrial: club.subscriptionStatus === 'none',
    takesCards: ports.payments !== undefined,
    renewalEmail: settings.SUPPORT_EMAIL ?? null,
    payment: payment ? { state: payment.state, dueAt: payment.dueAt } : null,
  };
}

export function paymentsOf({ ports }: Context): Payments {
  if (!ports.payments) throw new Refusal('conflict', "Card payments aren't taken here");
  return ports.payments;
}

export function findGrant({ db }: Context, clubId: string): Promise<Cover | undefined> {
  return db
    .selectFrom('subscriptionGrants')
    .select(['status', 'endsAt'])
    .where('clubId', '=', clubId)
    .executeTakeFirst();
}

const selectPayment = prepare(({ db }, clubId: Slot<string>) =>
  db
    .selectFrom('customers')
    .select(['state', 'dueAt', 'pricePence'])
    .where('clubId', '=', clubId)
    .where('state', 'is not', null)
    .$narrowType<PaidSubscription>(),
);

export async function findPayment(
  ctx: Context,
  clubId: string,
): Promise<PaidSubscription | undefined> {
  return (await selectPayment(ctx, clubId))[0];
}

export async function findCustomerId({ db }: Context, clubId: string): Promise<string | undefined> {
  const customer = await db
    .selectFrom('customers')
    .select('id')
    .where('clubId', '=', clubId)
    .executeTakeFirst();
  return customer?.id;
}
