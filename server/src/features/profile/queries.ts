import type { Match, Page, PlayerProfile, SportRecord } from '@league/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage, type PageQuery } from '../../db/page.ts';
import { found, prepareInClub } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { ITS_COMPETITION, presentMatches } from '../matches/present.ts';
import { confirmedLatestFirst } from '../matches/queries.ts';

const STANDING = sql<PlayerProfile['standing']>`case
  when p.account_deleted then 'deleted' when p.status = 'active' then p.role
  when p.status = 'guest' then 'guest' else 'left'
end`;

/** Of the match aliased `m`. */
function isPlayedBy(memberId: Slot<string>): RawBuilder<boolean> {
  return sql`m.players @> array[${memberId}::uuid]`;
}

/** Of the membership aliased `p`. */
function sportsOf(memberId: Slot<string>): RawBuilder<SportRecord[]> {
  return sql`to_json(array(
    select json_build_object(
      'sport', sport, 'played', count(match_id),
      'won', count(*) filter (where has_won), 'drawn', count(match_id) - count(has_won)
    )
    from (
      select c.sport, m.id as match_id,
        (m.result ->> 'winner' = 'A') = (${memberId} = any(m.side_a)) as has_won
      from matches m cross join lateral ${ITS_COMPETITION}
      where ${isPlayedBy(memberId)} and m.confirmed_at is not null
      union all
      select c.sport, null, null
      from entrant_members em join competitions c on c.id = em.competition_id
      where em.member_id = ${memberId} and c.club_id = p.club_id and c.status = 'live'
    ) as appearances
    group by sport order by count(match_id) desc, sport
  ))`;
}

const selectPlayer = prepareInClub(({ db, club }, id: Slot<string>) =>
  db
    .selectFrom('memberships as p')
    .select(['p.id', 'p.name', 'p.photoUrl', STANDING.as('standing'), sportsOf(id).as('sports')])
    .where('p.clubId', '=', club.id)
    .where('p.id', '=', id)
    .where(
      sql<boolean>`(p.status = 'active' or (select count(*) from matches m where ${isPlayedBy(id)}) > 0
        or exists (select from entrant_members where member_id = ${id}))`,
    ),
);

/** Someone who only ever asked to join is known to admins alone, and has no page. */
export async function getPlayer(ctx: ClubContext, id: string): Promise<PlayerProfile> {
  return found(await selectPlayer(ctx, id));
}

const playerMatchesPage = preparePage((scope, id: Slot<string>) =>
  confirmedLatestFirst(scope).where(isPlayedBy(id)),
);

export async function listPlayerMatches(
  ctx: ClubContext,
  id: string,
  query: PageQuery,
): Promise<Page<Match>> {
  return presentMatches(ctx, await playerMatchesPage(ctx, query, id));
}
