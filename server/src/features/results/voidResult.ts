import type { api, Match, Query } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { isCurrent, loadEntrants } from '../entrants/queries.ts';
import { getMatch } from '../matches/queries.ts';
import { resultAsSeen } from './settleResult.ts';
import { lockMatch, moveMatch, type LockedMatch } from './transitions.ts';

export async function voidResult(
  ctx: ClubContext,
  matchId: string,
  { entryId }: Query<typeof api.voidResult>,
): Promise<Match> {
  const match = await lockMatch(ctx, ctx.club.id, matchId);
  if (match.status === 'void') return getMatch(ctx, matchId);
  resultAsSeen(match, entryId);
  await moveMatch(ctx, match, { status: 'void' }, { kind: 'voided', actorId: ctx.member.id });

  const voided = await getMatch(ctx, matchId);
  // It goes the way of their other unplayed matches, or a score could be entered against nobody.
  if (!match.isChallenge && (await hasLostPlayer(ctx, match)))
    await ctx.db.deleteFrom('matches').where('id', '=', matchId).execute();
  return voided;
}

async function hasLostPlayer(ctx: ClubContext, match: LockedMatch): Promise<boolean> {
  const entrants = await loadEntrants(ctx, match.competitionId, [match.box]);
  const inBox = entrants.filter(isCurrent).flatMap(({ memberIds }) => memberIds);
  return match.players.some((id) => !inBox.includes(id));
}
