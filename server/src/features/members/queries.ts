import type { api, Applicant, Member, Page, Query } from '@league/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { pageThrough, type PageQuery } from '../../db/page.ts';
import { CAN_RELINK, HAS_HISTORY, isUnclaimed, SUGGESTION } from './linking.ts';
import { isNamedLike } from './search.ts';

function peopleOf({ db, club }: ClubContext) {
  return db
    .selectFrom('memberships as m')
    .select([
      'm.id',
      'm.name',
      'm.photoUrl',
      'm.role',
      'm.listedEmail as email',
      'm.joinedAt',
      sql<boolean>`m.user_id is not null`.as('hasAccount'),
    ])
    .where('m.clubId', '=', club.id);
}

function hasUnclaimed({ club }: ClubContext): RawBuilder<boolean> {
  return sql`exists (select from memberships listed where club_id = ${club.id} and ${isUnclaimed('listed')})`;
}

export function listMembers(
  ctx: ClubContext,
  query: Query<typeof api.listMembers>,
): Promise<Page<Member>> {
  const canLink = sql<boolean>`(m.listed_name is not null or ${hasUnclaimed(ctx)}) and ${CAN_RELINK}`;
  let members = peopleOf(ctx)
    .select(canLink.as('canLink'))
    .where(query.account ? isUnclaimed('m') : sql<boolean>`m.status = 'active'`)
    .where(isNamedLike(query.search))
    .orderBy('m.searchName')
    .orderBy('m.id');
  if (query.notInCompetition) {
    members = members.where(sql<boolean>`not exists (
      select from entrant_members em join entrants e on e.id = em.entrant_id
      where em.member_id = m.id and em.competition_id = ${query.notInCompetition} and not e.withdrawn
    )`);
  }
  return pageThrough(members, query);
}

export function listApplicants(ctx: ClubContext, query: PageQuery): Promise<Page<Applicant>> {
  const canLink = sql<boolean>`${hasUnclaimed(ctx)} and not ${HAS_HISTORY}`;
  const applicants = peopleOf(ctx)
    .where('m.status', '=', 'pending')
    .select([canLink.as('canLink'), SUGGESTION.as('suggestion')])
    .orderBy('m.joinedAt')
    .orderBy('m.id');
  return pageThrough(applicants, query);
}
