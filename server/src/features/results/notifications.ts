import type { MatchResult } from '@league/contract';
import { describeMargin } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { sideOf } from './abilities.ts';
import type { LockedMatch } from './transitions.ts';

export function askForConfirmation(
  ctx: ClubContext,
  match: LockedMatch,
  result: MatchResult,
): Promise<void> {
  const verdict = result.winner === sideOf(match, ctx.member.id) ? 'lost' : 'won';
  return notifyMembers(
    ctx,
    { memberIds: opponentsOf(ctx, match) },
    {
      title: 'Confirm your result',
      body: `${ctx.member.name} says you ${verdict} ${describeMargin(match.competition, result)} in ${match.competition.name}.`,
      data: { type: 'confirmationRequest', id: match.id, clubId: match.clubId },
    },
  );
}

/** Tells the side that entered the result, and the admins who aren't already aware. */
export async function reportDispute(ctx: ClubContext, match: LockedMatch): Promise<void> {
  const { member } = ctx;
  const reporters = opponentsOf(ctx, match);
  const title = 'Result disputed';
  const data = { type: 'dispute', id: match.id, clubId: match.clubId } as const;
  await notifyMembers(
    ctx,
    { memberIds: reporters },
    {
      title,
      body: `${member.name} disputes your result in ${match.competition.name}. An admin will settle it.`,
      data,
    },
  );
  await notifyMembers(
    ctx,
    { role: 'admin', exceptIds: [member.id, ...reporters] },
    { title, body: `${member.name} disputes a result in ${match.competition.name}.`, data },
  );
}

export function opponentsOf({ member }: ClubContext, match: LockedMatch): string[] {
  return sideOf(match, member.id) === 'A' ? match.sideB : match.sideA;
}
