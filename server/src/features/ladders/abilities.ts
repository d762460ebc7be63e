import { Refusal, type Match, type MatchResult } from '@league/contract';
import { dayIn, daysBetween } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import type { MatchRow } from '../matches/tables.ts';
import { sideOf } from '../results/abilities.ts';
import { inDays } from './deadlines.ts';

type Challenge = Pick<MatchRow, 'sideA' | 'sideB' | 'status' | 'walkoverFrom'>;

/** What the viewer may do about a challenge that is still to be played. Null for any other match. */
export function presentChallenge(ctx: ClubContext, match: Challenge): Match['challenge'] {
  if (!match.walkoverFrom || match.status !== 'scheduled') return null;
  return {
    walkoverFrom: match.walkoverFrom,
    canWithdraw: mayWithdraw(ctx, match),
    canClaimWalkover: sideOf(match, ctx.member.id) === 'A' && daysUntilWalkover(ctx, match) <= 0,
  };
}

/** An admin who has been challenged can't duck it, any more than another player. */
export function mayWithdraw({ member }: ClubContext, match: Challenge): boolean {
  const side = sideOf(match, member.id);
  return side ? side === 'A' : member.role === 'admin';
}

/** Either side may concede at any time, but a challenger has to wait to claim. */
export function refuseEarlyClaim(ctx: ClubContext, match: Challenge, entry: MatchResult): void {
  const isClaim =
    entry.outcome === 'walkover' && entry.winner === 'A' && sideOf(match, ctx.member.id) === 'A';
  const wait = daysUntilWalkover(ctx, match);
  if (isClaim && wait > 0) {
    throw Refusal.ofField(
      'outcome',
      `You can claim a walkover ${inDays(wait)}. Until then, your opponent or an admin can enter one`,
    );
  }
}

function daysUntilWalkover({ club, now }: ClubContext, { walkoverFrom }: Challenge): number {
  return walkoverFrom ? daysBetween(dayIn(club.timeZone, now), walkoverFrom) : 0;
}
