import {
  isSubscribed,
  type api,
  type MyEntry,
  type Page,
  type Person,
  type Query,
} from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage } from '../../db/page.ts';
import { found, prepareInClub, type ClubScope } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { isVisibleTo } from '../competitions/queries.ts';
import { isAnyEntered } from '../entrants/queries.ts';
import { peopleIn } from '../members/people.ts';
import { listMembers } from '../members/queries.ts';

/** The requests, as `r`, that an admin could grant, each with its unfinished period as `c`. */
export function waitingRequests({ db, club }: ClubScope) {
  return db
    .selectFrom('entryRequests as r')
    .innerJoin('competitions as c', 'c.seriesId', 'r.seriesId')
    .where('r.clubId', '=', club.id)
    .where(sql<boolean>`c.status != 'finished' and not r.is_approved`)
    .where((is) => is.not(isAnyEntered('r.memberIds', 'c.id')));
}

export const listEntryRequests = preparePage((scope) =>
  waitingRequests(scope)
    .select(['r.id', 'c.name as competitionName', peopleIn('r.memberIds').as('members')])
    .select(sql<boolean>`c.type = 'box' and c.status = 'live'`.as('canWait'))
    .orderBy('r.askedAt')
    .orderBy('r.id'),
);

/** `playing` and `resting` are null for someone who isn't, and else say if they sit out next. */
const selectMyEntry = prepareInClub((scope, competitionId: Slot<string>) => {
  const me = scope.member.id;
  return scope.db
    .selectFrom('competitions as c')
    .select(['c.type', 'c.status'])
    .select([
      sql<boolean | null>`(
        select e.sits_out_next from entrant_members em join entrants e on e.id = em.entrant_id
        where em.competition_id = c.id and em.member_id = ${me} and not e.withdrawn
      )`.as('playing'),
      sql<boolean | null>`(
        select bool_or(a.sits_out_next) from absentees a
        where a.competition_id = c.id and a.reason = 'sittingOut' and ${me} = any(a.member_ids)
      )`.as('resting'),
      sql<MyEntry['request']>`(
        select json_build_object('members', ${peopleIn('r.memberIds')}, 'isApproved', r.is_approved)
        from entry_requests r where r.series_id = c.series_id and ${me} = any(r.member_ids)
      )`.as('request'),
    ])
    .where(isVisibleTo(scope))
    .where('c.id', '=', competitionId);
});

export async function getMyEntry(ctx: ClubContext, competitionId: string): Promise<MyEntry> {
  const { type, status, playing, resting, request } = found(
    await selectMyEntry(ctx, competitionId),
  );
  const isOpen = status === 'live' && isSubscribed(ctx.club);
  const isEntered = playing !== null;
  const isSittingOut = !isEntered && resting !== null;
  return {
    request: isEntered ? null : request,
    isSittingOut,
    sitsOutNext: playing ?? resting ?? false,
    can: {
      ask: isOpen && !isEntered && !isSittingOut && !request,
      sitOut: isOpen && type === 'box' && (isEntered || isSittingOut),
    },
  };
}

export async function listPartners(
  ctx: ClubContext,
  competitionId: string,
  query: Query<typeof api.listPartners>,
): Promise<Page<Person>> {
  const [{ items, next }] = await Promise.all([
    listMembers(ctx, { ...query, notInCompetition: competitionId }),
    // Refuses a draft, since who is missing from it would tell who is in it.
    getMyEntry(ctx, competitionId),
  ]);
  const others = items.filter(({ id }) => id !== ctx.member.id);
  return { items: others.map(({ id, name, photoUrl }) => ({ id, name, photoUrl })), next };
}
