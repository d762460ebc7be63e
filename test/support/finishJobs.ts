import type { Context } from '@league/server/context.ts';
import { jobs } from '@league/server/features/index.ts';
import { sql } from 'kysely';

const NEXT_DUE = sql<{ name: string }>`
  select name from pgboss.job
  where name = any(${jobs.map(({ name }) => name)}) and state < 'completed' and start_after <= now()
  limit 1
`;

/** One queue at a time. Left to drain them all, pg-boss asks every queue again after each job. */
export async function finishJobs(ctx: Context): Promise<void> {
  const [due] = (await NEXT_DUE.execute(ctx.db)).rows;
  if (!due) return;
  await ctx.jobs.drain(due.name);
  return finishJobs(ctx);
}
