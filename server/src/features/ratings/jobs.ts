import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Job } from '../../db/jobQueue.ts';
import type { LockedMatch, MatchState } from '../results/transitions.ts';
import { rerate, type Stretch } from './rerate.ts';

const rateResults: Job<Stretch> = { name: 'rate-results', mergesRepeats: true, run: rerate };

/** Mends what a job that ran out of tries left undone. */
const rateMissedResults: Job = {
  name: 'rate-missed-results',
  cron: '45 3 * * *',
  async run(ctx) {
    const { rows } = await sql<Stretch>`
      with due as (
        select m.id as match_id, unnest(m.players) as member_id, m.club_id, c.sport,
          (m.result ->> 'entryId')::uuid as entry_id, m.played_on::date
        from matches m join competitions c on c.id = m.competition_id
        where m.confirmed_at is not null and m.result ->> 'outcome' = 'played'
      )
      select club_id, sport, min(played_on) as since
      from due full join rating_steps s using (match_id, member_id, club_id, sport, entry_id, played_on)
      where due.match_id is null or s.match_id is null
      group by club_id, sport
    `.execute(ctx.db);
    for (const stretch of rows) await ctx.jobs.enqueue(ctx.db, rateResults, stretch);
  },
};

/** When a confirmed result comes, changes or goes, has all from its day on rated again. */
export async function queueRating(
  ctx: Context,
  match: LockedMatch,
  next: MatchState,
): Promise<void> {
  const [since] = [match, next]
    .flatMap((state) => (state.status === 'confirmed' && state.result ? state.result.playedOn : []))
    .sort();
  const { clubId, sport } = match.competition;
  if (since) await ctx.jobs.enqueue(ctx.db, rateResults, { clubId, sport, since });
}

export const ratingJobs = [rateResults, rateMissedResults];
