import { api, isChallengeLadder } from '@league/contract';
import { hasLeaver, type Club } from '../club/club.ts';
import { byId, within, type Stored, type StoredMatch } from '../club/stored.ts';
import { statesOf } from '../model/match.ts';
import type { Findings } from './check.ts';

/** Every acknowledged challenge is there, and nobody has made more than they sent. */
export function* challengesAreKept(club: Club, { matches, entrants }: Stored): Findings {
  for (const { reply } of club.ledger.acknowledged(api.sendChallenge)) {
    const players = [...reply.sideA, ...reply.sideB].map(({ id }) => id);
    if (!matches.some(({ id }) => id === reply.id) && !hasLeaver(club, { players }))
      yield ['lost', `challenge ${reply.id} is gone`];
  }

  const unmatched = club.ledger.sent(api.sendChallenge);
  for (const { id, competitionId, sideA, sideB } of matches.filter((each) => each.isChallenge)) {
    const challengers = sideA.map((memberId) => byId(club.members, memberId).userId);
    const opponent = within({ id: competitionId }, entrants).find(({ memberIds }) =>
      memberIds.every((memberId) => sideB.includes(memberId)),
    );
    const theirs = unmatched.filter(
      ({ userId, input }) => challengers.includes(userId) && input.id === competitionId,
    );
    // Someone who leaves with no result loses their entrant, and gets another if they come back.
    const request =
      theirs.find(({ input }) => input.body.opponentId === opponent?.id) ??
      theirs.find(({ input }) => !entrants.some((each) => each.id === input.body.opponentId));
    if (request) unmatched.splice(unmatched.indexOf(request), 1);
    else yield ['doubled', `challenge ${id} is one more than was sent`];
  }
}

/** A ladder counts each challenge once, in the order in which they were first confirmed. */
export function* challengesCountOnce(club: Club, stored: Stored): Findings {
  for (const ladder of stored.competitions.filter(isChallengeLadder)) {
    const counted = within(ladder, stored.ladderSteps).flatMap(({ matchId }) =>
      stored.matches.filter(({ id }) => id === matchId),
    );
    for (const match of within(ladder, stored.matches)) {
      if (firstConfirmed(match) && !counted.includes(match) && !hasLeaver(club, match))
        yield ['lost', `challenge ${match.id} was confirmed, and never counted`];
    }
    const order = counted.map(firstConfirmed);
    if (new Set(counted).size < counted.length)
      yield ['doubled', `${ladder.name} counts a challenge twice`];
    else if (order.some((position, index) => position <= (order[index - 1] ?? 0)))
      yield ['wrong', `${ladder.name} counts its challenges out of order`];
  }
}

export function* oneOpenChallengeEach(club: Club, stored: Stored): Findings {
  for (const ladder of stored.competitions.filter(isChallengeLadder)) {
    const busy = within(ladder, stored.matches)
      .filter((match) => match.status !== 'void' && !firstConfirmed(match))
      .filter((match) => !match.result || !hasLeaver(club, match))
      .flatMap(({ players }) => players);
    for (const id of busy.filter((each, index) => busy.indexOf(each) < index))
      yield ['doubled', `${byId(club.members, id).name} has two open challenges in ${ladder.name}`];
  }
}

/** That event's place among all events, or 0 if it has never been confirmed. */
function firstConfirmed(match: StoredMatch): number {
  const index = statesOf(match).findIndex(({ status }) => status === 'confirmed');
  return match.events[index]?.position ?? 0;
}
