import { api } from '@league/contract';
import { hasLeaver, type Club } from '../club/club.ts';
import { byId, periodsOf, within, type Stored } from '../club/stored.ts';
import { dayOf } from '../rig/days.ts';
import type { Findings } from './check.ts';

/** A closed period has one after it, which places each of its players or says why it doesn't. */
export function* periodsLoseNobody(club: Club, stored: Stored): Findings {
  const closings = club.ledger.acknowledged(api.closePeriod);
  const later = stored.competitions.filter(({ period }) => period > 1);
  if (later.length > new Set(closings.map(({ input }) => input.id)).size)
    yield ['doubled', 'there are more new periods than were closed'];

  for (const { input: closed, reply: next } of closings) {
    const accountedFor = [...within(next, stored.entrants), ...within(next, stored.absentees)];
    for (const { id, memberIds } of within(closed, stored.entrants)) {
      if (hasLeaver(club, { players: memberIds })) continue;
      if (!memberIds.every((memberId) => accountedFor.some(names(memberId))))
        yield ['lost', `entrant ${id} is missing from period ${next.period} of ${next.name}`];
    }
    for (const { input, userId } of club.ledger.acknowledged(api.setSittingOut)) {
      const member = stayerWith(club, userId);
      if (
        input.id === closed.id &&
        member &&
        !within(next, stored.absentees).some(names(member.id))
      )
        yield ['lost', `${member.name} asked in vain to sit out period ${next.period}`];
    }
  }
}

/** Whoever asked to enter is in, or still waiting, or was declined. */
export function* entryRequestsAreKept(club: Club, stored: Stored): Findings {
  const { ledger } = club;
  const listed = ledger.acknowledged(api.listEntryRequests).flatMap(({ reply }) => reply.items);
  const declined = ledger
    .sent(api.decideEntryRequest)
    .filter(({ input }) => input.body.decision === 'decline')
    .map(({ input }) => byId(listed, input.body.requestId));

  for (const { input, userId } of ledger.acknowledged(api.askToEnter)) {
    const member = stayerWith(club, userId);
    const { name, seriesId } = byId(stored.competitions, input.id);
    const places = [
      ...periodsOf(input, stored).flatMap((period) => within(period, stored.entrants)),
      ...stored.entryRequests.filter((request) => request.seriesId === seriesId),
    ];
    const wasDeclined = declined.some(
      ({ competitionName, members }) => competitionName === name && members[0]?.id === member?.id,
    );
    if (member && !wasDeclined && !places.some(names(member.id)))
      yield ['lost', `${member.name}'s request to enter ${name} is gone`];
  }
  for (const { input } of ledger.acknowledged(api.decideEntryRequest)) {
    if (
      stored.entryRequests.some(({ id, isApproved }) => id === input.body.requestId && !isApproved)
    )
      yield ['lost', `request ${input.body.requestId} was decided, and still waits`];
  }
}

export function* nobodyAwayIsChallenged(club: Club): Findings {
  // Challenging the same opponent again is answered with the open challenge, and makes none.
  const byChallenge = Map.groupBy(
    club.ledger.acknowledged(api.sendChallenge),
    ({ reply }) => reply.id,
  );
  const openings = [...byChallenge.values()].flatMap((requests) => requests.slice(0, 1));
  for (const away of club.ledger.acknowledged(api.setAway)) {
    const member = stayerWith(club, away.userId);
    for (const { reply, sentAt, answeredAt } of openings) {
      const isWhileAway = sentAt > away.answeredAt && dayOf(answeredAt) <= (away.reply.until ?? '');
      if (isWhileAway && [...reply.sideA, ...reply.sideB].some(({ id }) => id === member?.id))
        yield ['wrong', `challenge ${reply.id} was made while a player was away`];
    }
  }
}

/** Removal ends a member's plans, so only those who were never removed are held to them. */
function stayerWith(club: Club, userId: string): Club['members'][number] | undefined {
  const member = club.members.find((each) => each.userId === userId);
  return member && !hasLeaver(club, { players: [member.id] }) ? member : undefined;
}

function names(memberId: string): (row: { memberIds: string[] }) => boolean {
  return ({ memberIds }) => memberIds.includes(memberId);
}
