import type { Notification } from '@league/contract';
import { dayIn, nameWeekday, timeIn } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { notifyMembers, notifyOrEmail } from '../notifications/notifyMembers.ts';
import type { LockedMatch } from '../results/transitions.ts';

const ANY_OF = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export function announceProposal(
  ctx: ClubContext,
  match: LockedMatch,
  times: string[],
): Promise<void> {
  const offered = ANY_OF.format(times.map((time) => nameTime(ctx.club.timeZone, time)));
  const title = match.scheduledAt ? 'Can you move your match?' : 'Can you play?';
  return notifyMembers(
    ctx,
    { memberIds: othersIn(ctx, match) },
    newsOf(ctx, match, title, `proposes ${offered}`),
  );
}

export function announceAgreement(ctx: ClubContext, match: LockedMatch, at: string): Promise<void> {
  const deed = `agreed to ${nameTime(ctx.club.timeZone, at)}`;
  return notifyOrEmail(ctx, othersIn(ctx, match), newsOf(ctx, match, 'Match arranged', deed));
}

export function announceCancellation(
  ctx: ClubContext,
  match: LockedMatch,
  at: string,
): Promise<void> {
  const deed = `cancelled ${nameTime(ctx.club.timeZone, at)}`;
  return notifyOrEmail(ctx, othersIn(ctx, match), newsOf(ctx, match, 'Match called off', deed));
}

export function announceDropped(
  ctx: ClubContext,
  match: LockedMatch,
  how: 'declined' | 'withdrawn',
): Promise<void> {
  const deed = how === 'declined' ? "can't make" : 'withdrew';
  const news = newsOf(ctx, match, `Times ${how}`, `${deed} the times proposed`);
  return notifyMembers(ctx, { memberIds: othersIn(ctx, match) }, news);
}

export function othersIn({ member }: ClubContext, { players }: LockedMatch): string[] {
  return players.filter((player) => player !== member.id);
}

function newsOf(
  { member }: ClubContext,
  { id, clubId, competition }: LockedMatch,
  title: string,
  deed: string,
): Notification {
  return {
    title,
    body: `${member.name} ${deed} for your match in ${competition.name}.`,
    data: { type: 'arrangement', id, clubId },
  };
}

/** "Sat 9 Jan 19:30". Never "Tomorrow", since a notification can be read a day late. */
export function nameTime(timeZone: string, at: string): string {
  const instant = new Date(at);
  return `${nameWeekday(dayIn(timeZone, instant))} ${timeIn(timeZone, instant)}`;
}
