import { LIMITS, type api, type Reply } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { found, prepareInClub } from '../../db/prepare.ts';
import { getLatestAnnouncements } from '../announcements/queries.ts';
import { waitingRequests } from '../entryRequests/queries.ts';
import { listOpenFootholds } from '../ladders/footholds.ts';
import { myOpenMatches } from '../fixtures/myFixtures.ts';
import { presentMatch } from '../matches/present.ts';
import { listCurrentNights } from '../nights/queries.ts';
import { periodTasks } from '../periods/queries.ts';

type Home = Reply<typeof api.getHome>;

const selectOpenMatches = prepareInClub((scope) =>
  myOpenMatches(scope).limit(sql.lit(LIMITS.pageSize)),
);

const selectAdminSummary = prepareInClub((scope) => {
  const { db, club, member } = scope;
  const inClub = sql`club_id = ${club.id}`;
  return db.selectNoFrom([
    sql<number>`${waitingRequests(scope).select(sql`count(*)`.as('count'))}`.as('entryRequests'),
    periodTasks(scope).as('periods'),
    sql<number>`(select count(*) from memberships where ${inClub} and status = 'pending')`.as(
      'applicants',
    ),
    sql<number>`(select count(*) from matches where ${inClub} and dispute_reason is not null)`.as(
      'disputes',
    ),
    sql<number>`(select count(*) from photos where ${inClub} and queued_at is not null)`.as(
      'photos',
    ),
    sql<boolean>`exists (select from memberships where ${inClub} and status = 'active' and user_id is not null and id != ${member.id})`.as(
      'hasPlayers',
    ),
    sql<boolean>`exists (select from competitions where ${inClub} and status != 'draft')`.as(
      'hasCompetition',
    ),
  ]);
});

export async function getHome(ctx: ClubContext): Promise<Home> {
  const [rows, announcements, nights, ladders, admin] = await Promise.all([
    selectOpenMatches(ctx),
    getLatestAnnouncements(ctx),
    listCurrentNights(ctx),
    listOpenFootholds(ctx),
    ctx.member.role === 'admin' ? selectAdminSummary(ctx).then(found) : null,
  ]);
  const matches = rows.map((row) => presentMatch(ctx, row));

  return {
    announcements,
    fixtures: matches.filter(({ result }) => !result),
    unsettled: matches.filter(({ result }) => result),
    nights,
    ladders,
    admin,
  };
}
