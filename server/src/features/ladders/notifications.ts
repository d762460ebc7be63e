import { nameSide, type Match } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import type { LockedMatch } from '../results/transitions.ts';

export function announceChallenge(ctx: ClubContext, match: Match): Promise<void> {
  return notifyMembers(
    ctx,
    { memberIds: match.sideB.map(({ id }) => id) },
    {
      title: "You've been challenged",
      body: `${nameSide(match.sideA)} challenged you in ${match.competition.name}.`,
      data: { type: 'challenge', id: match.id, clubId: ctx.club.id },
    },
  );
}

export function announceWithdrawal(ctx: ClubContext, match: LockedMatch): Promise<void> {
  return notifyMembers(
    ctx,
    { memberIds: match.players.filter((id) => id !== ctx.member.id) },
    {
      title: 'Challenge withdrawn',
      body: `${ctx.member.name} withdrew the challenge in ${match.competition.name}.`,
      data: { type: 'challenge', id: match.id, clubId: ctx.club.id },
    },
  );
}
