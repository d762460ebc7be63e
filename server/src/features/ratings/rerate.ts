import type { MatchResult } from '@league/contract';
import { rateHistory, type Day, type Sport } from '@league/rules';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../context.ts';
import { recordSet } from '../../db/expressions.ts';
import { publishChange } from '../live/signals.ts';
import { COMPETITION_BRIEF } from '../matches/present.ts';
import { loadSkills } from './skills.ts';
import type { StepRow } from './tables.ts';

/** A club's results in one sport, from a day onwards. */
export interface Stretch {
  clubId: string;
  sport: Sport;
  since: Day;
}

const STEPS_A_WRITE = 5000;

// By when a score was first entered, so that neither a slow confirmation nor an edit moves a match.
const ENTRY_ORDER = sql<number>`(
  select coalesce(min(position), 0) from match_events where match_id = m.id
)`.as('entryOrder');

/**
 * Rates a stretch afresh, from the skills that its players had before it. Calls may come in any
 * order: if those skills are out of date, the call that mends them covers this stretch again.
 */
export function rerate(outer: Context, stretch: Stretch): Promise<void> {
  const { clubId, sport, since } = stretch;
  return inTransaction(outer, async (ctx) => {
    await lockRatings(ctx, stretch);
    const matches = await confirmedIn(ctx, stretch).execute();
    const memberIds = matches.flatMap(({ sideA, sideB }) => [...sideA, ...sideB]);
    const { steps } = rateHistory(
      { sport, scoring: 'standard' },
      matches.map(({ result, sideA, sideB, competition }) => ({
        ...result,
        sideA,
        sideB,
        format: competition,
      })),
      await loadSkills(ctx, { clubId, sport, memberIds, before: since }),
    );
    const rows = matches.flatMap(({ matchId, entryOrder, result: { entryId, playedOn } }, at) => {
      const place = { clubId, sport, matchId, entryId, playedOn, entryOrder };
      return (steps[at] ?? []).map(({ id, levelBefore, level, doubt }) => ({
        ...place,
        memberId: id,
        levelBefore,
        level,
        doubt,
      }));
    });
    await replaceSteps(ctx, stretch, rows);
    await publishChange(ctx, clubId, { topic: 'ratings' });
  });
}

/** One rating of a club's sport goes at a time. The lock on the club only keeps it from being deleted. */
async function lockRatings({ db }: Context, { clubId, sport }: Stretch): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(${`ratings ${clubId} ${sport}`}, 0))
    from clubs where id = ${clubId} for key share
  `.execute(db);
}

function confirmedIn({ db }: Context, { clubId, sport, since }: Stretch) {
  return db
    .selectFrom('matches as m')
    .innerJoin('competitions as c', 'c.id', 'm.competitionId')
    .select(['m.id as matchId', 'm.sideA', 'm.sideB', 'm.result', ENTRY_ORDER, COMPETITION_BRIEF])
    .where('m.clubId', '=', clubId)
    .where('c.sport', '=', sport)
    .where('m.confirmedAt', 'is not', null)
    .where('m.playedOn', '>=', since)
    .orderBy('m.playedOn')
    .orderBy('entryOrder')
    .orderBy('m.id')
    .$narrowType<{ result: MatchResult }>();
}

async function replaceSteps({ db }: Context, stretch: Stretch, rows: StepRow[]): Promise<void> {
  await sql`
    delete from rating_steps where (match_id, member_id) in (
      select match_id, member_id from rating_steps
      where club_id = ${stretch.clubId} and sport = ${stretch.sport} and played_on >= ${stretch.since}
      except select * from unnest(
        ${rows.map((row) => row.matchId)}::uuid[], ${rows.map((row) => row.memberId)}::uuid[]
      )
    )
  `.execute(db);

  for (let first = 0; first < rows.length; first += STEPS_A_WRITE) {
    await sql`
      insert into rating_steps as stored
      select * from ${recordSet(rows.slice(first, first + STEPS_A_WRITE))} as step (
        "matchId" uuid, "memberId" uuid, "clubId" uuid, sport text, "entryId" uuid, "playedOn" date,
        "entryOrder" bigint, "levelBefore" float8, level float8, doubt float8
      )
      on conflict (match_id, member_id) do update set
        entry_id = excluded.entry_id, played_on = excluded.played_on, sport = excluded.sport,
        entry_order = excluded.entry_order, level_before = excluded.level_before,
        level = excluded.level, doubt = excluded.doubt
      where stored is distinct from excluded
    `.execute(db);
  }
}
