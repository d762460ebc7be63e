import { NEAR_DEADLINE_DAYS, type api, type Backlog, type Reply } from '@league/contract';
import { dayIn } from '@league/rules';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { onePage, toPage, type PageQuery } from '../../db/page.ts';
import { isNobodyAway, isOutstanding } from './outstanding.ts';

export async function listPlayersBehind(
  ctx: ClubContext,
  query: PageQuery,
): Promise<Reply<typeof api.listPlayersBehind>> {
  const furthestFirst = ctx.db
    .selectFrom(shortfalls(ctx).as('behind'))
    .innerJoin('memberships as p', 'p.id', 'behind.memberId')
    .select(['p.id', 'p.name', 'p.photoUrl', 'behind.backlogs'])
    .select([
      sql<boolean>`p.user_id is not null`.as('hasAccount'),
      sql<string | null>`(select max(sent_at) from reminders where member_id = p.id)`.as(
        'remindedAt',
      ),
      sql<number>`count(*) over ()`.as('total'),
    ])
    .where('p.clubId', '=', ctx.club.id)
    .where('p.status', '=', 'active')
    .orderBy('behind.shortfall', 'desc')
    .orderBy('p.searchName')
    .orderBy('p.id');

  const page = toPage(await onePage(furthestFirst, query).execute(), query);
  const rows = page.items.map(({ total, ...player }) => ({ total, player }));
  return { items: rows.map(({ player }) => player), next: page.next, total: rows[0]?.total ?? 0 };
}

/**
 * A player is behind by their overdue matches or, if more, by the outstanding ones beyond those
 * that an even pace would leave for the days to come. Near the end, that is all of them.
 */
function shortfalls({
  club,
  now,
}: ClubContext): RawBuilder<{ memberId: string; shortfall: number; backlogs: Backlog[] }> {
  const day = dayIn(club.timeZone, now);
  const today = sql`${day}::date`;
  const isOwed = sql`${isOutstanding(now)} and ${isNobodyAway(day)}`;
  return sql`(
    select member_id, sum(shortfall) as shortfall,
      json_agg(json_build_object(
        'id', c.id, 'name', c.name, 'endDate', c.end_date,
        'total', total, 'outstanding', outstanding, 'overdue', overdue
      ) order by shortfall desc, c.name) as backlogs
    from competitions c,
      lateral (
        select member_id, count(*) as total,
          count(*) filter (where ${isOwed}) as outstanding,
          count(*) filter (where m.due_on < ${today} and ${isOwed}) as overdue
        from matches m, unnest(m.players) as member_id
        where m.competition_id = c.id and (m.status = 'scheduled' or not m.is_challenge)
        group by member_id
      ) as counts,
      greatest(overdue, outstanding - case
        when c.end_date - ${today} <= ${sql.lit(NEAR_DEADLINE_DAYS)} then 0
        else ceil(total * (c.end_date - ${today} + 1.0) / (c.end_date - c.start_date + 1))
      end) as shortfall
    where c.club_id = ${club.id} and c.status = 'live' and c.start_date < ${today} and shortfall > 0
    group by member_id
  )`;
}
