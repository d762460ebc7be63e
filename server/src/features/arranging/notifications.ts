import { dayIn, nameWeekday, timeIn } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import type { LockedMatch } from '../results/transitions.ts';

const ANY_OF = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export function announceProposal(
  ctx: ClubContext,
  match: LockedMatch,
  times: string[],
): Promise<void> {
  const offered = ANY_OF.format(times.map((time) => nameTime(ctx, time)));
  const title = match.scheduledAt ? 'Can you move your match?' : 'Can you play?';
  return tellOtherPlayers(ctx, match, title, `proposes ${offered}`);
}

export function announceAgreement(ctx: ClubContext, match: LockedMatch, at: string): Promise<void> {
  return tellOtherPlayers(ctx, match, 'Match arranged', `agreed to ${nameTime(ctx, at)}`);
}

export function announceCancellation(
  ctx: ClubContext,
  match: LockedMatch,
  at: string,
): Promise<void> {
  return tellOtherPlayers(ctx, match, 'Match called off', `cancelled ${nameTime(ctx, at)}`);
}

export function announceDropped(
  ctx: ClubContext,
  match: LockedMatch,
  how: 'declined' | 'withdrawn',
): Promise<void> {
  const deed = how === 'declined' ? "can't make" : 'withdrew';
  return tellOtherPlayers(ctx, match, `Times ${how}`, `${deed} the times proposed`);
}

function tellOtherPlayers(
  ctx: ClubContext,
  { id, clubId, players, competition }: LockedMatch,
  title: string,
  deed: string,
): Promise<void> {
  return notifyMembers(
    ctx,
    { memberIds: players.filter((player) => player !== ctx.member.id) },
    {
      title,
      body: `${ctx.member.name} ${deed} for your match in ${competition.name}.`,
      data: { type: 'arrangement', id, clubId },
    },
  );
}

/** "Sat 9 Jan 19:30". Never "Tomorrow", since a notification can be read a day late. */
function nameTime({ club: { timeZone } }: ClubContext, at: string): string {
  const instant = new Date(at);
  return `${nameWeekday(dayIn(timeZone, instant))} ${timeIn(timeZone, instant)}`;
}
