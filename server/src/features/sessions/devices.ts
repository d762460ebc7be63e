import type { Page, SignedInDevice } from '@league/contract';
import { later } from '@league/rules';
import { sql } from 'kysely';
import type { UserContext } from '../../context.ts';
import { onePage, toPage, type PageQuery } from '../../db/page.ts';
import { prepare } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { IDLE_LIFE_MS } from '../accounts/sessions.ts';

const selectDevices = prepare(
  ({ db, now }, userId: Slot<string>, sessionId: Slot<string>, query: Slot<PageQuery>) => {
    const sessions = db
      .selectFrom('sessions')
      .select(['id', 'deviceName as name', 'createdAt as signedInAt', 'expiresAt'])
      .select(sql<boolean>`id = ${sessionId}`.as('isThisDevice'))
      .where('userId', '=', userId)
      .where(sql<boolean>`expires_at > ${now}`)
      .orderBy('isThisDevice', 'desc')
      .orderBy('expiresAt', 'desc')
      .orderBy('id');
    return onePage(sessions, query);
  },
);

export async function listDevices(
  ctx: UserContext,
  query: PageQuery,
): Promise<Page<SignedInDevice>> {
  const { items, next } = toPage(await selectDevices(ctx, ctx.userId, ctx.sessionId, query), query);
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
