import { sql } from 'kysely';
import { inTransaction, type Context } from '../../context.ts';
import { lockMatch, moveMatch } from './transitions.ts';

/** Confirms each result whose 48 hours are up. One that fails doesn't hold up the rest. */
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

  const failures: unknown[] = [];
  for (const { id, clubId } of overdue) {
    await inTransaction(ctx, (atomic) => confirmIfOverdue(atomic, clubId, id)).catch(
      (error: unknown) => failures.push(error),
    );
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some results were not confirmed');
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
