import { conductOf, type api, type Query } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { isCurrent, loadEntrants } from '../entrants/queries.ts';
import { dropUnplayed } from '../fixtures/dropUnplayed.ts';
import { resultAsSeen } from './settleResult.ts';
import { lockMatch, moveMatch, type LockedMatch } from './transitions.ts';

export async function voidResult(
  ctx: ClubContext,
  matchId: string,
  { entryId }: Query<typeof api.voidResult>,
): Promise<void> {
  const match = await lockMatch(ctx, ctx.club.id, matchId);
  if (match.status === 'void') return;
  resultAsSeen(match, entryId);
  await moveMatch(ctx, match, { status: 'void' }, { kind: 'voided', actorId: ctx.member.id });

  const isInDraw = !match.isChallenge && conductOf(match.competition).isDrawnAhead;
  // It goes the way of their other unplayed matches, or a score could be entered against nobody.
  if (isInDraw && (await hasLostPlayer(ctx, match)))
    await dropUnplayed(ctx, match.competition, sql`id = ${matchId}`);
}

async function hasLostPlayer(ctx: ClubContext, match: LockedMatch): Promise<boolean> {
  const entrants = await loadEntrants(ctx, match.competitionId, [match.box]);
  const inBox = entrants.filter(isCurrent).flatMap(({ memberIds }) => memberIds);
  return match.players.some((id) => !inBox.includes(id));
}
