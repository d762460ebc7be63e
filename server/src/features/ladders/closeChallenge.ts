import type { MatchResult } from '@league/contract';
import { replayLadder, type LadderPlace } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { LockedMatch, MatchState } from '../results/transitions.ts';
import { confirmedMatches } from '../standings/confirmed.ts';
import { storeLadder } from './rebuildLadder.ts';
import { recordSteps } from './steps.ts';

interface Sides {
  id: string;
  opponentId: string;
}

/**
 * Closes an open challenge if `next` settles it, and says whether it did. Its result is then the
 * ladder's latest step, so it is applied with no replay of those before.
 */
export async function closeChallenge(
  ctx: Context,
  match: LockedMatch,
  next: MatchState,
): Promise<boolean> {
  if (next.status !== 'confirmed' && next.status !== 'void') return false;
  const freed = await ctx.db
    .deleteFrom('openChallenges')
    .where('matchId', '=', match.id)
    .returning(['entrantId', 'side'])
    .execute();
  const id = freed.find(({ side }) => side === 'A')?.entrantId;
  const opponentId = freed.find(({ side }) => side === 'B')?.entrantId;
  if (!id || !opponentId) return false;

  if (next.status === 'confirmed') await applyResult(ctx, match, { id, opponentId }, next.result);
  return true;
}

async function applyResult(
  ctx: Context,
  { id: matchId, competition, sideA, sideB, players }: LockedMatch,
  sides: Sides,
  { winner }: MatchResult,
): Promise<void> {
  const at = ctx.now.toISOString();
  const step = { ...sides, kind: 'challenge', matchId, isWon: winner === 'A', at } as const;
  await recordSteps(ctx, competition.id, [step]);
  await storeLadder(ctx, competition, {
    places: replayLadder([step], await loadRungsBetween(ctx, competition.id, sides)),
    entrants: [
      { id: sides.id, memberIds: sideA },
      { id: sides.opponentId, memberIds: sideB },
    ],
    matches: await confirmedMatches(ctx, competition.id)
      .where(sql<boolean>`players && ${players}`)
      .execute(),
  });
}

async function loadRungsBetween(
  { db }: Context,
  competitionId: string,
  { id, opponentId }: Sides,
): Promise<LadderPlace[]> {
  const { rows } = await sql<LadderPlace>`
    select e.id, e.rung, e.movement, e.moved_at
    from entrants a, entrants b, entrants e
    where a.id = ${id} and b.id = ${opponentId} and e.competition_id = ${competitionId}
      and e.rung between least(a.rung, b.rung) and greatest(a.rung, b.rung)
    order by e.rung
  `.execute(db);
  return rows;
}
