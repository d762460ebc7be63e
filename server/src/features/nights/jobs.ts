import { NIGHT_IDLE_HOURS } from '@league/contract';
import { HOUR_MS, later } from '@league/rules';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../context.ts';
import type { Job } from '../../db/jobQueue.ts';
import { publishChange } from '../live/signals.ts';

export const nightJobs: Job[] = [
  {
    name: 'finish-idle-nights',
    cron: '20 * * * *',
    run: (ctx) => inTransaction(ctx, finishIdleNights),
  },
];

/** A host who just goes home would otherwise leave a court on everyone's Home for good. */
async function finishIdleNights(ctx: Context): Promise<void> {
  const since = later(ctx.now, -NIGHT_IDLE_HOURS * HOUR_MS);
  const finished = await ctx.db
    .updateTable('competitions as c')
    .set({ status: 'finished', finishedAt: ctx.now })
    .where('c.pairing', 'is not', null)
    .where('c.finishedAt', 'is', null)
    .where(
      sql<boolean>`not exists (select from matches where competition_id = c.id and updated_at > ${since})`,
    )
    .returning(['c.id', 'c.clubId'])
    .execute();
  for (const { id, clubId } of finished)
    await publishChange(ctx, clubId, { topic: 'competitions', competitionId: id });
}
