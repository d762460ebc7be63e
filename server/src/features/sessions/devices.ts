import type { Page, SignedInDevice } from '@league/contract';
import { later } from '@league/rules';
import { sql } from 'kysely';
import type { UserContext } from '../../context.ts';
import { pageThrough, type PageQuery } from '../../db/page.ts';
import { IDLE_LIFE_MS } from '../accounts/sessions.ts';

export async function listDevices(
  { db, now, userId, sessionId }: UserContext,
  query: PageQuery,
): Promise<Page<SignedInDevice>> {
  const sessions = db
    .selectFrom('sessions')
    .select(['id', 'deviceName as name', 'createdAt as signedInAt', 'expiresAt'])
    .select(sql<boolean>`id = ${sessionId}`.as('isThisDevice'))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('isThisDevice', 'desc')
    .orderBy('expiresAt', 'desc')
    .orderBy('id');
  const { items, next } = await pageThrough(sessions, query);
  return {
    // Use renews a session, so its expiry tells when that was.
    items: items.map(({ expiresAt, ...device }) => ({
      ...device,
      lastUsedAt: later(new Date(expiresAt), -IDLE_LIFE_MS),
    })),
    next,
  };
}

export async function nameDevice({ db, sessionId }: UserContext, name: string): Promise<void> {
  await db.updateTable('sessions').set({ deviceName: name }).where('id', '=', sessionId).execute();
}
