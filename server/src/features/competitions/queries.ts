import type { api, Competition, Page, Query } from '@league/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage } from '../../db/page.ts';
import { found, prepareInClub, type ClubScope } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';

/** Whether the viewer may see the competition aliased `c`: drafts are for admins. */
export function isVisibleTo({ club, member }: ClubScope): RawBuilder<boolean> {
  return member.role === 'admin'
    ? sql`c.club_id = ${club.id}`
    : sql`c.club_id = ${club.id} and c.status != 'draft'`;
}

function nextPeriodFor({ member }: ClubScope): RawBuilder<string | null> {
  return sql`(
    select later.id from competitions later
    where later.series_id = c.series_id and later.period = c.period + 1
      and (${sql.lit(member.role === 'admin')} or later.status != 'draft')
  )`;
}

function competitions(scope: ClubScope) {
  return scope.db
    .selectFrom('competitions as c')
    .leftJoin('entrantMembers as em', (join) =>
      join.onRef('em.competitionId', '=', 'c.id').on('em.memberId', '=', scope.member.id),
    )
    .leftJoin('entrants as mine', (join) =>
      join.onRef('mine.id', '=', 'em.entrantId').on('mine.withdrawn', 'is', false),
    )
    .select(['c.id', 'c.name', 'c.type', 'c.sport', 'c.format', 'c.scoring', 'c.status'])
    .select(['c.bestOf', 'c.pointsTable', 'c.reach', 'c.daysToPlay', 'c.rematchDays'])
    .select([
      'c.startDate',
      'c.endDate',
      'c.boxSize',
      'c.returnLeg',
      'c.cycleCount',
      'c.pointsTotal',
      'c.entrantCount',
      'c.boxCount',
    ])
    .select([
      sql<Competition['myPlace']>`case when mine.id is not null then json_build_object(
        'entrantId', mine.id, 'box', mine.box, 'rank', mine.rank, 'played', mine.played
      ) end`.as('myPlace'),
      sql<boolean>`(
        select true from matches m where m.competition_id = c.id and m.result is not null limit 1
      ) is not null`.as('hasResults'),
      sql.lit(scope.member.role === 'admin').as('canManage'),
    ])
    .select(['c.period', 'c.placesMoved', 'c.rollsOver', nextPeriodFor(scope).as('nextPeriodId')])
    .where(isVisibleTo(scope));
}

const selectCompetition = prepareInClub((scope, id: Slot<string>) =>
  competitions(scope).where('c.id', '=', id),
);

export async function getCompetition(ctx: ClubContext, id: string): Promise<Competition> {
  return found(await selectCompetition(ctx, id));
}

const competitionsPage = preparePage((scope, sport: Slot<string | undefined>) =>
  competitions(scope)
    .where(nextPeriodFor(scope), 'is', null)
    .where(sql<boolean>`c.sport = coalesce(${sport}, c.sport)`)
    .orderBy(sql`c.status = 'finished'`)
    .orderBy(sql`mine.id is null`)
    .orderBy('c.startDate', 'desc')
    .orderBy('c.name')
    .orderBy('c.id'),
);

export function listCompetitions(
  ctx: ClubContext,
  query: Query<typeof api.listCompetitions>,
): Promise<Page<Competition>> {
  return competitionsPage(ctx, query, query.sport);
}
