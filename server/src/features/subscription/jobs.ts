import type { Context } from '../../context.ts';
import type { Job } from '../../db/jobQueue.ts';
import { lookUpSubscription } from './lookUp.ts';
import { paymentsOf } from './queries.ts';
import { remindOfEndings } from './reminders.ts';

type CustomerJob = Job<{ customerId: string }>;

const lookUpCustomer: CustomerJob = {
  name: 'look-up-customer',
  run: (ctx, { customerId }) => lookUpSubscription(ctx, customerId),
};

const closeCustomer: CustomerJob = {
  name: 'close-customer',
  async run(ctx, { customerId }) {
    await paymentsOf(ctx).closeCustomer(customerId);
    await ctx.db.deleteFrom('customers').where('id', '=', customerId).execute();
  },
};

/** However a club came to be deleted, its customer is left behind for this to find. */
const stopChargingClosedClubs: Job = {
  name: 'stop-charging-closed-clubs',
  cron: '* * * * *',
  run: (ctx) => enqueueFor(ctx, customers(ctx).where('clubId', 'is', null), closeCustomer),
};

/** Covers a webhook that never came. */
const lookUpDuePayments: Job = {
  name: 'look-up-due-payments',
  cron: '30 */6 * * *',
  run: (ctx) =>
    enqueueFor(ctx, customers(ctx).where('dueAt', '<=', ctx.now.toISOString()), lookUpCustomer),
};

/** Webhooks come late, twice and out of order, so one only says whom to look up. */
export async function receiveWebhook(ctx: Context, body: Buffer, signature: string): Promise<void> {
  const customerId = paymentsOf(ctx).readWebhook(body, signature);
  if (customerId) await ctx.jobs.enqueue(ctx.db, lookUpCustomer, { customerId });
}

function customers({ db }: Context) {
  return db.selectFrom('customers').select('id as customerId');
}

async function enqueueFor(
  { db, jobs, ports }: Context,
  chosen: ReturnType<typeof customers>,
  job: CustomerJob,
): Promise<void> {
  if (!ports.payments) return;
  for (const customer of await chosen.execute()) await jobs.enqueue(db, job, customer);
}

export const subscriptionJobs = [
  closeCustomer,
  lookUpCustomer,
  lookUpDuePayments,
  remindOfEndings,
  stopChargingClosedClubs,
];
