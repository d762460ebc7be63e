import { nameSide, type Match, type Notification } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { othersIn } from '../arranging/notifications.ts';
import { notifyMembers, notifyOrEmail } from '../notifications/notifyMembers.ts';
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
  const memberIds = othersIn(ctx, match);
  const news: Notification = {
    title: 'Challenge withdrawn',
    body: `${ctx.member.name} withdrew the challenge in ${match.competition.name}.`,
    data: { type: 'challenge', id: match.id, clubId: ctx.club.id },
  };
  return match.scheduledAt
    ? notifyOrEmail(ctx, memberIds, news)
    : notifyMembers(ctx, { memberIds }, news);
}
