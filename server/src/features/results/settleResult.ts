import { Refusal, type api, type Body, type MatchResult } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { partOf } from './abilities.ts';
import { reportDispute } from './notifications.ts';
import { tooLate } from './refusals.ts';
import { lockMatch, moveMatch, type LockedMatch } from './transitions.ts';

export async function confirmResult(
  ctx: ClubContext,
  matchId: string,
  { entryId }: Body<typeof api.confirmResult>,
): Promise<void> {
  const match = await lockMatch(ctx, ctx.club.id, matchId);
  const part = partOf(match, ctx.member);
  if (part === 'onlooker' || (part === 'reporter' && match.result)) {
    throw new Refusal('forbidden', 'Only the other side can confirm this result');
  }
  const result = resultAsSeen(match, entryId);
  if (match.status === 'confirmed') return;
  if (match.status !== 'awaitingConfirmation') throw tooLate(match.status);
  await moveMatch(
    ctx,
    match,
    { status: 'confirmed', result },
    { kind: 'confirmed', actorId: ctx.member.id },
  );
}

export async function disputeResult(
  ctx: ClubContext,
  matchId: string,
  { entryId, reason }: Body<typeof api.disputeResult>,
): Promise<void> {
  const match = await lockMatch(ctx, ctx.club.id, matchId);
  const result = resultAsSeen(match, entryId);
  if (partOf(match, ctx.member) !== 'opponent')
    throw new Refusal('forbidden', 'Only the other side can dispute this result');
  if (match.status === 'disputed') return;
  if (match.status !== 'awaitingConfirmation') throw tooLate(match.status);
  await moveMatch(
    ctx,
    match,
    { status: 'disputed', result, reason },
    { kind: 'disputed', actorId: ctx.member.id },
  );
  await reportDispute(ctx, match);
}

/** Nobody confirms or disputes a score other than the one on their screen. */
export function resultAsSeen(
  { result, status }: LockedMatch,
  entryId: string | undefined,
): MatchResult {
  if (!result) throw tooLate(status);
  if (entryId && entryId !== result.entryId) {
    throw new Refusal('conflict', 'The score has just been changed. Check it again');
  }
  return result;
}
