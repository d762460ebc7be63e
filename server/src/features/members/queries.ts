import type { api, Applicant, Member, MembershipStatus, Page, Query } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { pageThrough, type PageQuery } from '../../db/page.ts';
import { HAS_HISTORY, SUGGESTION } from './linking.ts';
import { isNamedLike } from './search.ts';

function membersWith({ db, club }: ClubContext, status: MembershipStatus) {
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
    .where('m.clubId', '=', club.id)
    .where('m.status', '=', status);
}

export function listMembers(
  ctx: ClubContext,
  query: Query<typeof api.listMembers>,
): Promise<Page<Member>> {
  let members = membersWith(ctx, 'active')
    .where(isNamedLike(query.search))
    .orderBy('m.searchName')
    .orderBy('m.id');
  if (query.account) members = members.where('m.userId', 'is', null);
  if (query.notInCompetition) {
    members = members.where(sql<boolean>`not exists (
      select from entrant_members em join entrants e on e.id = em.entrant_id
      where em.member_id = m.id and em.competition_id = ${query.notInCompetition} and not e.withdrawn
    )`);
  }
  return pageThrough(members, query);
}

export function listApplicants(ctx: ClubContext, query: PageQuery): Promise<Page<Applicant>> {
  const canLink = sql<boolean>`exists (
    select from memberships where club_id = ${ctx.club.id} and status = 'active' and user_id is null
  ) and not ${HAS_HISTORY}`;
  const applicants = membersWith(ctx, 'pending')
    .select([canLink.as('canLink'), SUGGESTION.as('suggestion')])
    .orderBy('m.joinedAt')
    .orderBy('m.id');
  return pageThrough(applicants, query);
}
