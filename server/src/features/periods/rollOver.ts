import { fewestEntrants } from '@league/contract';
import { dayIn } from '@league/rules';
import { sql } from 'kysely';
import { eachInTransaction, type Context } from '../../context.ts';
import { lockCompetition } from '../competitions/lock.ts';
import { goLive } from '../fixtures/commands.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { proposeNextPeriod } from './closePeriod.ts';

/** Starts the next period of each league that is due one. */
export async function rollOverPeriods(ctx: Context): Promise<void> {
  await eachInTransaction(ctx, await duePeriods(ctx).execute(), (atomic, { id, clubId }) =>
    rollOver(atomic, clubId, id),
  );
}

function duePeriods({ db, now }: Context) {
  const clubTime = sql`(${now}::timestamptz at time zone clubs.time_zone)`;
  // The morning is left for last night's scores, and nobody is woken by the news.
  const isAfternoon = sql<boolean>`${clubTime}::time between '12:00' and '20:00'`;
  const isSettled = sql<boolean>`not exists (
    select from matches m
    where m.competition_id = c.id and m.result is not null and m.confirmed_at is null
  )`;
  return db
    .selectFrom('competitions as c')
    .innerJoin('clubs', 'clubs.id', 'c.clubId')
    .select(['c.id', 'c.clubId', 'clubs.timeZone'])
    .where(sql<boolean>`c.rolls_over and c.status = 'live' and c.type = 'box'`)
    .where(sql<boolean>`c.end_date < ${clubTime}::date`)
    .where('clubs.subscriptionUntil', '>', now.toISOString())
    .where(isAfternoon)
    .where(isSettled);
}

async function rollOver(ctx: Context, clubId: string, closingId: string): Promise<void> {
  const closing = await lockCompetition(ctx, clubId, closingId);
  // It may have been closed, extended or given a result since it was listed.
  const due = await duePeriods(ctx).where('c.id', '=', closingId).executeTakeFirst();
  if (!due) return;

  const id = await proposeNextPeriod(ctx, closing, dayIn(due.timeZone, ctx.now));
  const draft = await lockCompetition(ctx, clubId, id);
  if (draft.entrantCount >= fewestEntrants(draft)) return goLive(ctx, draft);
  await notifyMembers(
    ctx,
    { role: 'admin' },
    {
      title: draft.name,
      body: 'Too few players are left to start the next period. It is waiting as a draft.',
      data: { type: 'competition', id, clubId },
    },
  );
}
