import { isDeepStrictEqual } from 'node:util';
import type { Club } from '@league/contract';
import { inTransaction, type ClubContext, type Context } from '../../context.ts';
import type { Throttle } from '../../db/throttles.ts';
import { getMembership, lockClub } from '../clubs/queries.ts';
import { setSubscription } from './commands.ts';
import { findCustomerId, findPayment, paymentsOf } from './queries.ts';
import { workOutSubscription } from './cover.ts';

/** By club, so that one can't use up the rate that the payment service allows us all. */
export const PAYMENT_CALLS: Throttle = { name: 'payments', tries: 60, perMinutes: 15 };

export async function restoreSubscription(ctx: ClubContext): Promise<Club> {
  const customerId = await findCustomerId(ctx, ctx.club.id);
  if (!customerId || !ctx.ports.payments) return ctx.club;
  await ctx.throttles.count(PAYMENT_CALLS, ctx.club.id);
  await lookUpSubscription(ctx, customerId);
  return (await getMembership(ctx, ctx.club.id)).club;
}

/**
 * Asks the payment service what holds now, and stores that. Lookups are numbered, so that a slow
 * answer can't replace a newer one and no lock is held while waiting.
 */
export async function lookUpSubscription(ctx: Context, customerId: string): Promise<void> {
  const lookup = await ctx.db
    .updateTable('customers')
    .set((column) => ({ lookupsStarted: column('lookupsStarted', '+', 1) }))
    .where('id', '=', customerId)
    .returning(['clubId', 'lookupsStarted as number'])
    .executeTakeFirst();
  if (!lookup?.clubId) return;
  const { clubId, number } = lookup;
  const found = await paymentsOf(ctx).findSubscription(customerId);

  await inTransaction(ctx, async (atomic) => {
    const club = await lockClub(atomic, clubId);
    const before = await findPayment(atomic, clubId);
    // A second unpaid month earns no second grace.
    const payment = before?.state === 'overdue' && found?.state === 'overdue' ? before : found;
    const stored = await atomic.db
      .updateTable('customers')
      .set({ state: null, dueAt: null, pricePence: null, ...payment, lookupStored: number })
      .where('id', '=', customerId)
      .where('lookupStored', '<', number)
      .returning('id')
      .executeTakeFirst();
    if (stored && !isDeepStrictEqual(payment, before))
      await setSubscription(atomic, club, await workOutSubscription(atomic, club));
  });
}
