import { sql } from 'kysely';
import { eachInTransaction, type Context } from '../../context.ts';
import { lockMatch, moveMatch } from './transitions.ts';

/** Confirms each result whose 48 hours are up. */
export async function confirmOverdueResults(ctx: Context): Promise<void> {
  const overdue = await ctx.db
    .selectFrom('matches as m')
    .innerJoin('clubs', 'clubs.id', 'm.clubId')
    .select(['m.id', 'm.clubId'])
    .where('m.autoConfirmAt', '<=', ctx.now.toISOString())
    // The hours count only while the club is active.
    .whereRef('m.autoConfirmAt', '<=', 'clubs.subscriptionUntil')
    .orderBy('m.autoConfirmAt')
    .execute();

  await eachInTransaction(ctx, overdue, (atomic, { id, clubId }) =>
    confirmIfOverdue(atomic, clubId, id),
  );
}

/** Gives each waiting result back the time for which its club was inactive. */
export async function resumeConfirmationClocks(
  { db, now }: Context,
  clubId: string,
  pausedAt: string,
): Promise<void> {
  await db
    .updateTable('matches')
    .set({
      autoConfirmAt: sql`${now}::timestamptz + extract(epoch from auto_confirm_at - ${pausedAt}) * interval '1 second'`,
    })
    .where('clubId', '=', clubId)
    .where('autoConfirmAt', '>', pausedAt)
    .execute();
}

async function confirmIfOverdue(ctx: Context, clubId: string, id: string): Promise<void> {
  // It may have been disputed or edited since it was listed.
  const match = await lockMatch(ctx, clubId, id);
  if (!match.result || !match.autoConfirmAt || match.autoConfirmAt > ctx.now.toISOString()) return;
  await moveMatch(
    ctx,
    match,
    { status: 'confirmed', result: match.result },
    { kind: 'confirmed', actorId: null },
  );
}
