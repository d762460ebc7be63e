import {
  conductOf,
  Refusal,
  type MatchEventKind,
  type MatchResult,
  type ResultEntry,
} from '@league/contract';
import { isSameScore } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { refuseEarlyClaim } from '../ladders/abilities.ts';
import { abilities, partOf } from './abilities.ts';
import { checkEntry } from './checkEntry.ts';
import { askForConfirmation, reportDispute } from './notifications.ts';
import { tooLate } from './refusals.ts';
import { hasSeenEntry, lockMatch, moveMatch, recordDeed, type LockedMatch } from './transitions.ts';

/** An entry may have waited on a phone for days, so it can meet the match in any state. */
export async function enterResult(
  ctx: ClubContext,
  matchId: string,
  sent: ResultEntry,
): Promise<void> {
  const match = await lockMatch(ctx, ctx.club.id, matchId);
  const part = partOf(match, ctx.member);
  if (part === 'onlooker')
    throw new Refusal('forbidden', 'Only the players or an admin can enter this result');
  if (await hasSeenEntry(ctx, match, sent.entryId)) return;

  const entry = checkEntry(ctx, match.competition, sent);
  const deed = { actorId: ctx.member.id, entry };
  const { result } = match;

  if (result && isSameScore(result, entry)) {
    return abilities(match, ctx.member).confirm
      ? moveMatch(ctx, match, { status: 'confirmed', result }, { ...deed, kind: 'confirmed' })
      : recordDeed(ctx, match, { ...deed, kind: 'agreed' });
  }
  if (match.isChallenge && match.status === 'void')
    throw new Refusal('conflict', 'This challenge is closed. Send a new one to play again');
  if (!abilities(match, ctx.member).enter) throw tooLate(match.status);
  if (result && part === 'opponent') {
    const reason = 'The two sides entered different scores';
    await moveMatch(
      ctx,
      match,
      { status: 'disputed', result, reason, counterResult: entry },
      { ...deed, kind: 'disputed' },
    );
    return reportDispute(ctx, match);
  }
  await putResult(ctx, match, entry, result ? 'edited' : 'entered');
}

export async function correctResult(
  ctx: ClubContext,
  matchId: string,
  sent: ResultEntry,
): Promise<void> {
  const match = await lockMatch(ctx, ctx.club.id, matchId);
  if (await hasSeenEntry(ctx, match, sent.entryId)) return;
  if (!match.result) throw tooLate(match.status);
  const entry = checkEntry(ctx, match.competition, { playedOn: match.result.playedOn, ...sent });
  await putResult(ctx, match, entry, 'corrected');
}

/** An admin's word is final, unless they played: then the other side confirms it as usual. */
async function putResult(
  ctx: ClubContext,
  match: LockedMatch,
  result: MatchResult,
  kind: MatchEventKind,
): Promise<void> {
  refuseEarlyClaim(ctx, match, result);
  const isFinal =
    partOf(match, ctx.member) === 'referee' || !conductOf(match.competition).needsConfirming;
  const status = isFinal ? 'confirmed' : 'awaitingConfirmation';
  await moveMatch(ctx, match, { status, result }, { kind, actorId: ctx.member.id, entry: result });
  if (!isFinal) await askForConfirmation(ctx, match, result);
}
