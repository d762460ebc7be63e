import type { Match, Page } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { preparePage, type PageQuery } from '../../db/page.ts';
import { found, prepareInClub, type ClubScope } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { clubMatches, presentMatch, presentMatches } from './present.ts';

const selectMatch = prepareInClub((scope, id: Slot<string>) =>
  clubMatches(scope).where('m.id', '=', id),
);

export async function getMatch(ctx: ClubContext, id: string): Promise<Match> {
  return presentMatch(ctx, found(await selectMatch(ctx, id)));
}

export const listMatchEvents = preparePage(({ db }, matchId: Slot<string>) =>
  db
    .selectFrom('matchEvents as e')
    .leftJoin('memberships as actor', 'actor.id', 'e.actorId')
    .select(['e.id', 'e.kind', 'e.result', 'e.at', 'actor.name as actorName'])
    .where('e.matchId', '=', matchId)
    .orderBy('e.position', 'desc'),
);

const historyPage = preparePage((scope, competitionId: Slot<string>) =>
  confirmedLatestFirst(scope).where('m.competitionId', '=', competitionId),
);

export async function listHistory(
  ctx: ClubContext,
  competitionId: string,
  query: PageQuery,
): Promise<Page<Match>> {
  return presentMatches(ctx, await historyPage(ctx, query, competitionId));
}

export function confirmedLatestFirst(scope: ClubScope): ReturnType<typeof clubMatches> {
  return clubMatches(scope)
    .where('m.result', 'is not', null)
    .where('m.confirmedAt', 'is not', null)
    .orderBy('m.playedOn', 'desc')
    .orderBy('m.confirmedAt', 'desc')
    .orderBy('m.id');
}

const disputesPage = preparePage((scope) =>
  clubMatches(scope)
    .where('m.clubId', '=', scope.club.id)
    .where('m.disputeReason', 'is not', null)
    .orderBy('m.updatedAt')
    .orderBy('m.id'),
);

export async function listDisputes(ctx: ClubContext, query: PageQuery): Promise<Page<Match>> {
  return presentMatches(ctx, await disputesPage(ctx, query));
}
