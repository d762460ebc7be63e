import type { api, Member, Page, Query } from '@league/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage } from '../../db/page.ts';
import type { ClubScope } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { CAN_RELINK, HAS_HISTORY, isUnclaimed, SUGGESTION } from './linking.ts';
import { prepareSearch } from './search.ts';

function peopleOf({ db, club }: ClubScope) {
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

function hasUnclaimed({ club }: ClubScope): RawBuilder<boolean> {
  return sql`exists (select from memberships listed where club_id = ${club.id} and ${isUnclaimed('listed')})`;
}

function prepareMembers(isWanted: RawBuilder<boolean>) {
  return prepareSearch((scope, notInCompetition: Slot<string | undefined>) => {
    const canLink = sql<boolean>`(m.listed_name is not null or ${hasUnclaimed(scope)}) and ${CAN_RELINK}`;
    const isOutside = sql<boolean>`(${notInCompetition}::uuid is null or coalesce((
      select e.withdrawn from entrant_members em join entrants e on e.id = em.entrant_id
      where em.member_id = m.id and em.competition_id = ${notInCompetition}
    ), true))`;
    return peopleOf(scope)
      .select(canLink.as('canLink'))
      .where(isWanted)
      .where(isOutside)
      .orderBy('m.searchName')
      .orderBy('m.id');
  });
}

const searchActive = prepareMembers(sql`m.status = 'active'`);
const searchUnclaimed = prepareMembers(isUnclaimed('m'));

export function listMembers(
  ctx: ClubContext,
  query: Query<typeof api.listMembers>,
): Promise<Page<Member>> {
  return (query.account ? searchUnclaimed : searchActive)(ctx, query, query.notInCompetition);
}

export const listApplicants = preparePage((scope) => {
  const canLink = sql<boolean>`${hasUnclaimed(scope)} and not ${HAS_HISTORY}`;
  return peopleOf(scope)
    .where('m.status', '=', 'pending')
    .select([canLink.as('canLink'), SUGGESTION.as('suggestion')])
    .orderBy('m.joinedAt')
    .orderBy('m.id');
});
