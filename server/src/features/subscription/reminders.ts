import { lastDayOf, namePrice, type Club } from '@league/contract';
import { DAY_MS, later } from '@league/rules';
import { eachInTransaction, type Context } from '../../context.ts';
import type { Job } from '../../db/jobQueue.ts';
import type { PaidSubscription } from '../../ports/payments.ts';
import { lockClub } from '../clubs/queries.ts';
import { listAudience } from '../notifications/audience.ts';
import { emailMember } from '../notifications/jobs.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { SUBSCRIPTION_PAGE } from './hostedPages.ts';
import { findPayment, type Cover } from './queries.ts';

const NOTICE_MS = 5 * DAY_MS;
const LONG_DAY = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Tells a club's admins, once, that its trial or its extension is about to end. */
export const remindOfEndings: Job = {
  name: 'remind-of-endings',
  cron: '0 9 * * *',
  async run(ctx) {
    const ending = await ctx.db
      .selectFrom('subscriptionGrants')
      .select(['clubId', 'endsAt'])
      .where('reminded', 'is', false)
      .where('endsAt', '>', ctx.now.toISOString())
      .where('endsAt', '<=', later(ctx.now, NOTICE_MS))
      .execute();
    await eachInTransaction(ctx, ending, remind);
  },
};

async function remind(
  ctx: Context,
  { clubId, endsAt }: { clubId: string; endsAt: string },
): Promise<void> {
  const club = await lockClub(ctx, clubId);
  const grant = await ctx.db
    .updateTable('subscriptionGrants')
    .set({ reminded: true })
    .where('clubId', '=', clubId)
    .where('endsAt', '=', endsAt)
    .where('reminded', 'is', false)
    .returning(['status', 'endsAt'])
    .executeTakeFirst();
  const payment = await findPayment(ctx, clubId);
  const isPaidBeyond =
    payment && payment.state !== 'starting' && payment.dueAt > later(ctx.now, NOTICE_MS);
  if (!grant || isPaidBeyond) return;

  const { headline, nextStep } = describeEnding(club, grant, payment);
  const body = `${headline}. ${nextStep}`;
  const audience = { role: 'admin' } as const;
  await notifyMembers(ctx, audience, {
    title: club.name,
    body,
    data: { type: 'subscription', id: clubId, clubId },
  });
  const message = {
    subject: `${club.name}: ${headline}`,
    text: `${body}\n\nSee your club's subscription: ${ctx.settings.PUBLIC_URL}${SUBSCRIPTION_PAGE}`,
  };
  for (const { memberId } of await listAudience(ctx, clubId, audience))
    await ctx.jobs.enqueue(ctx.db, emailMember, { clubId, audience, memberId, message });
}

function describeEnding(
  { timeZone }: Club,
  { status, endsAt }: Cover,
  payment: PaidSubscription | undefined,
): { headline: string; nextStep: string } {
  const day = LONG_DAY.format(new Date(lastDayOf(endsAt, timeZone)));
  return {
    headline: `Your ${status === 'trialing' ? 'free trial' : 'subscription'} ends on ${day}`,
    nextStep:
      payment?.state === 'starting'
        ? `Your first payment of ${namePrice(payment.pricePence)} follows, unless you cancel.`
        : 'After that, results can’t be entered until it is renewed.',
  };
}
