import { randomUUID } from 'node:crypto';
import { api, isNight, type MatchResult, type MatchStatus } from '@league/contract';
import type { KnownMatch } from '../club/board.ts';
import { actingFor, type Club, type Member } from '../club/club.ts';
import { byId } from '../club/stored.ts';
import type { Chance } from '../rig/chance.ts';
import { newEntry } from './newEntry.ts';
import { OVERTAKEN, type Operation } from './operation.ts';

const AWAITING: MatchStatus[] = ['awaitingConfirmation'];
const PLAYED: MatchStatus[] = ['awaitingConfirmation', 'confirmed', 'disputed'];

export const resultOperations: Operation[] = [
  entering('enter a fixture', 20, ({ board }) =>
    board.showing('scheduled', 'void').filter(({ isChallenge }) => !isChallenge),
  ),
  entering('enter a challenge', 12, ({ board }) =>
    board.showing('scheduled').filter(({ isChallenge }) => isChallenge),
  ),
  entering('enter a score on a club night', 8, ({ board, competitions }) =>
    board.showing('scheduled').filter((match) => isNight(byId(competitions, match.competitionId))),
  ),
  entering('enter a second score', 4, ({ board }) => board.showing(...AWAITING)),
  answering('enter the same score', 4, AWAITING, ({ id, result, opponent }) => {
    const { games, outcome, concededBy, playedOn } = result;
    const body = { entryId: randomUUID(), games, outcome, concededBy, playedOn };
    return opponent.call(api.enterResult, { id, body });
  }),
  answering('confirm', 24, AWAITING, ({ id, result: { entryId }, opponent }) =>
    opponent.call(api.confirmResult, { id, body: { entryId } }),
  ),
  answering('dispute', 5, AWAITING, ({ id, result: { entryId }, opponent }) =>
    opponent.call(api.disputeResult, { id, body: { entryId, reason: 'The score is wrong' } }),
  ),
  answering('settle a dispute', 4, ['disputed'], correct),
  answering('correct', 4, PLAYED, correct),
  answering('void', 6, PLAYED, ({ id, result: { entryId }, admin }) =>
    admin.call(api.voidResult, { id, query: { entryId } }),
  ),
];

function correct(match: Scene, club: Club, chance: Chance): Promise<unknown> {
  const { id, admin } = match;
  return admin.call(api.correctResult, { id, body: newEntry(club, match, admin, chance) });
}

/** One of a match's players enters a score for it, or now and then an admin does. */
function entering(name: string, weight: number, among: (club: Club) => KnownMatch[]): Operation {
  const start: Operation['start'] = (club, chance) => {
    const [match] = chance.some(among(club), 1);
    if (!match) return;
    const player = actingFor(club, chance.pick([...match.sideA, ...match.sideB]));
    const author = chance.below(8) === 0 ? chance.pick(club.admins) : player;
    const body = newEntry(club, match, author, chance);
    return author.call(api.enterResult, { id: match.id, body });
  };
  return { name, weight, refusals: OVERTAKEN, start };
}

/** A match with a result, and two people who could answer it. */
interface Scene extends KnownMatch {
  result: MatchResult;
  opponent: Member;
  admin: Member;
}

function answering(
  name: string,
  weight: number,
  statuses: MatchStatus[],
  answer: (scene: Scene, club: Club, chance: Chance) => Promise<unknown>,
): Operation {
  const start: Operation['start'] = (club, chance) => {
    const [match] = chance.some(club.board.showing(...statuses), 1);
    if (!match?.result) return;
    const { result, sideA, sideB } = match;
    const otherSide = sideA.includes(result.enteredBy) ? sideB : sideA;
    const opponent = actingFor(club, chance.pick(otherSide));
    return answer({ ...match, result, opponent, admin: chance.pick(club.admins) }, club, chance);
  };
  return { name, weight, refusals: OVERTAKEN, start };
}
