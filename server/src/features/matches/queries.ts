import { Refusal, type Match, type MatchEvent, type Page } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import type { PageQuery } from '../../db/page.ts';
import { clubMatches, pageOfMatches, presentMatch } from './present.ts';

export async function getMatch(ctx: ClubContext, id: string): Promise<Match> {
  return presentMatch(
    ctx,
    await clubMatches(ctx).where('m.id', '=', id).executeTakeFirstOrThrow(Refusal.notFound),
  );
}

export function listMatchEvents({ db }: ClubContext, matchId: string): Promise<MatchEvent[]> {
  return db
    .selectFrom('matchEvents as e')
    .leftJoin('memberships as actor', 'actor.id', 'e.actorId')
    .select(['e.id', 'e.kind', 'e.result', 'e.at', 'actor.name as actorName'])
    .where('e.matchId', '=', matchId)
    .orderBy('e.position')
    .execute();
}

export function listHistory(
  ctx: ClubContext,
  competitionId: string,
  query: PageQuery,
): Promise<Page<Match>> {
  return pageOfMatches(
    ctx,
    confirmedLatestFirst(ctx).where('m.competitionId', '=', competitionId),
    query,
  );
}

export function confirmedLatestFirst(ctx: ClubContext): ReturnType<typeof clubMatches> {
  return clubMatches(ctx)
    .where('m.result', 'is not', null)
    .where('m.confirmedAt', 'is not', null)
    .orderBy('m.playedOn', 'desc')
    .orderBy('m.confirmedAt', 'desc')
    .orderBy('m.id');
}

export function listDisputes(ctx: ClubContext, query: PageQuery): Promise<Page<Match>> {
  const disputed = clubMatches(ctx)
    .where('m.disputeReason', 'is not', null)
    .orderBy('m.updatedAt')
    .orderBy('m.id');
  return pageOfMatches(ctx, disputed, query);
}
