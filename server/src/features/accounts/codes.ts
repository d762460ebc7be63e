import { CODE_MINUTES, Refusal } from '@league/contract';
import { later, MINUTE_MS } from '@league/rules';
import type { Selectable } from 'kysely';
import { inTransaction, type Context } from '../../context.ts';
import { emailCode } from './jobs.ts';
import { hashSecret } from './secrets.ts';
import type { AccountTables, CodePurpose } from './tables.ts';
import { CODE_EMAILS, CODE_EMAILS_A_DAY } from './throttles.ts';

const MOST_TRIES = 5;

export type CodeRow = Selectable<AccountTables['emailedCodes']>;
type CodeRequest = Pick<CodeRow, 'email' | 'purpose'> &
  Partial<Pick<CodeRow, 'displayName' | 'passwordHash'>>;

export interface TypedCode {
  codeId: string;
  code: string;
}

/** Does the same work whether or not the email has an account. */
export async function requestCode(ctx: Context, request: CodeRequest): Promise<{ codeId: string }> {
  await ctx.throttles.count(CODE_EMAILS, request.email);
  await ctx.throttles.count(CODE_EMAILS_A_DAY, request.email);
  return inTransaction(ctx, async ({ db, jobs, now }) => {
    const created = await db
      .insertInto('emailedCodes')
      .values({ ...request, expiresAt: later(now, CODE_MINUTES * MINUTE_MS) })
      .returning('id as codeId')
      .executeTakeFirstOrThrow();
    await jobs.enqueue(db, emailCode, created);
    return created;
  });
}

/** Checks a code, then uses it up in one transaction with `work`. */
export async function redeemCode<Result>(
  ctx: Context,
  { codeId, code }: TypedCode,
  purposes: readonly CodePurpose[],
  work: (ctx: Context, row: CodeRow) => Promise<Result>,
): Promise<Result> {
  // Counted outside the transaction, or a wrong try would be rolled back with its refusal.
  const row = await ctx.db
    .updateTable('emailedCodes')
    .set((column) => ({ tries: column('tries', '+', 1) }))
    .where('id', '=', codeId)
    .where('purpose', 'in', purposes)
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', ctx.now.toISOString())
    .returningAll()
    .executeTakeFirstOrThrow(spentCode);
  if (row.codeHash !== hashSecret(codeId + code))
    throw Refusal.ofField('code', "That isn't the code we sent");

  return inTransaction(ctx, async (atomic) => {
    await atomic.db
      .deleteFrom('emailedCodes')
      .where('id', '=', codeId)
      .returning('id')
      .executeTakeFirstOrThrow(spentCode);
    return work(atomic, row);
  });
}

export function spentCode(): Refusal {
  return Refusal.ofField('code', 'That code no longer works. Ask for a new one');
}
