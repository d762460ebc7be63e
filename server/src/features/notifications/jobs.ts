import type { Job } from '../../db/jobQueue.ts';
import type { Email } from '../../ports/mailer.ts';
import { listAudience, type Audience } from './audience.ts';
import { deliver, type Dispatch } from './deliver.ts';
import { checkReceipts } from './receipts.ts';

export const sendNotification: Job<Dispatch> = { name: 'send-notification', run: deliver };

/** One job for each member, so that trying a failed email again repeats nobody else's. */
export const emailMember: Job<{
  clubId: string;
  audience: Audience;
  memberId: string;
  message: Omit<Email, 'to'>;
}> = {
  name: 'email-member',
  async run(ctx, { clubId, audience, memberId, message }) {
    const stillIn = await listAudience(ctx, clubId, audience);
    const to = stillIn.find((member) => member.memberId === memberId)?.email;
    if (to) await ctx.ports.mailer.send({ ...message, to });
  },
};

const checkPushReceipts: Job = {
  name: 'check-push-receipts',
  cron: '*/15 * * * *',
  run: checkReceipts,
};

export const notificationJobs = [sendNotification, emailMember, checkPushReceipts];
