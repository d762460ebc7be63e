import { sql } from 'kysely';
import type { Context, UserContext } from '../../context.ts';
import type { PushFailure } from '../../ports/notifier.ts';
import type { Delivery } from './tables.ts';

/** A session has one token and a token one session, so a phone that changes hands moves over. */
export async function registerDevice(
  { db, sessionId, now }: UserContext,
  token: string,
): Promise<void> {
  await sql`select from sessions where id = ${sessionId} for update`.execute(db);
  await db.deleteFrom('pushDevices').where('sessionId', '=', sessionId).execute();
  await db
    .insertInto('pushDevices')
    .values({ token, sessionId, registeredAt: now })
    .onConflict((conflict) =>
      conflict.column('token').doUpdateSet({ sessionId, registeredAt: now }),
    )
    .execute();
}

/** Logs a failure, and forgets a dead token unless its phone has registered again since. */
export async function noteFailure(
  { db, log }: Context,
  { notificationId, sessionId, sentAt }: Delivery,
  { reason, isTokenDead }: PushFailure,
): Promise<void> {
  log.warn({ notificationId, reason }, 'notification not delivered');
  if (!isTokenDead) return;
  await db
    .deleteFrom('pushDevices')
    .where('sessionId', '=', sessionId)
    .where('registeredAt', '<=', sentAt)
    .execute();
}

export async function hasPush({ db, now }: Context, userId: string): Promise<boolean> {
  const device = await db
    .selectFrom('sessions as s')
    .innerJoin('pushDevices as d', 'd.sessionId', 's.id')
    .select('s.id')
    .where('s.userId', '=', userId)
    .where('s.expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  return device !== undefined;
}
