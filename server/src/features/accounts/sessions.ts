import type { NewSession } from '@league/contract';
import { DAY_MS, later } from '@league/rules';
import type { Context, UserContext } from '../../context.ts';
import { prepare } from '../../db/prepare.ts';
import { derive, type Slot } from '../../db/slot.ts';
import { endStreamsOf } from '../live/signals.ts';
import { getAccount } from './queries.ts';
import { hashSecret, newToken } from './secrets.ts';

export const IDLE_LIFE_MS = 90 * DAY_MS;

export async function startSession(ctx: Context, userId: string): Promise<NewSession> {
  const token = newToken();
  await ctx.db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: hashSecret(token),
      createdAt: ctx.now,
      expiresAt: later(ctx.now, IDLE_LIFE_MS),
    })
    .execute();
  return { token, account: await getAccount(ctx, userId) };
}

const selectIfDue = prepare(({ db, now }, sessionId: Slot<string>) =>
  db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('expiresAt', '<', derive(later, now, IDLE_LIFE_MS - DAY_MS)),
);

/** Keeps a session in use from expiring. It writes once a day at most. */
export async function renewSession(ctx: UserContext): Promise<void> {
  const [due] = await selectIfDue(ctx, ctx.sessionId);
  if (!due) return;
  await ctx.db
    .updateTable('sessions')
    .set({ expiresAt: later(ctx.now, IDLE_LIFE_MS) })
    .where('id', '=', due.id)
    .execute();
}

/** One that has already ended, or is someone else's, is left alone. */
export async function endSession(ctx: UserContext, id: string): Promise<void> {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('userId', '=', ctx.userId)
    .returning('id')
    .executeTakeFirst();
  if (ended) await endStreamsOf(ctx, id);
}

export async function endEverySession(ctx: Context, userId: string): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await endStreamsOf(ctx, userId);
}
