import { CODE_DIGITS } from '@league/contract';
import type { Job } from '../../db/jobQueue.ts';
import { codeEmail } from './codeEmail.ts';
import { findUser } from './queries.ts';
import { hashSecret, newCode } from './secrets.ts';

/** The code is made here, so that it is never stored in the clear, not even in the queue. */
export const emailCode: Job<{ codeId: string }> = {
  name: 'email-code',
  async run(ctx, { codeId }) {
    const code = newCode('0123456789', CODE_DIGITS);
    const request = await ctx.db
      .updateTable('emailedCodes')
      .set({ codeHash: hashSecret(codeId + code) })
      .where('id', '=', codeId)
      .where('expiresAt', '>', ctx.now.toISOString())
      .returning(['email', 'purpose'])
      .executeTakeFirst();
    if (!request) return;
    const hasAccount = Boolean(await findUser(ctx, request.email));
    await ctx.ports.mailer.send(codeEmail(request.email, request.purpose, code, hasAccount));
  },
};

const deleteExpiredSecrets: Job = {
  name: 'delete-expired-secrets',
  cron: '0 * * * *',
  async run({ db, now }) {
    await db.deleteFrom('emailedCodes').where('expiresAt', '<', now.toISOString()).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<', now.toISOString()).execute();
  },
};

export const accountJobs = [emailCode, deleteExpiredSecrets];
