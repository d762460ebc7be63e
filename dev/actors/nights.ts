import { randomUUID } from 'node:crypto';
import { api, type Body, type Match, type Night } from '@league/contract';
import { shareOf } from '@league/rules';
import type { Player, StagedClub } from './clubs.ts';
import type { Actor } from './people.ts';

type Start = Body<typeof api.startNight>;

/** A padel americano to 24 on three courts, unless `more` says otherwise. */
export function nightOf(players: Pick<Player, 'id'>[], more?: Partial<Start>): Start {
  return {
    requestId: randomUUID(),
    name: 'Club Night',
    sport: 'padel',
    format: 'doublesRotating',
    pairing: 'americano',
    courts: 3,
    pointsTotal: 24,
    memberIds: players.map(({ id }) => id),
    guests: [],
    ...more,
  };
}

export function startNight(
  { id, admin }: StagedClub,
  ...night: Parameters<typeof nightOf>
): Promise<Night> {
  return admin.call(api.startNight, { id, body: nightOf(...night) });
}

/** Enters a club night's score, given by side A's points. */
export function enterPoints(scorer: Actor, match: Match, points: number): Promise<Match> {
  const games = [shareOf(match.competition.pointsTotal ?? 0, 'A', points)];
  return scorer.call(api.enterResult, { id: match.id, body: { entryId: randomUUID(), games } });
}

export async function drawNextRound({ admin }: StagedClub, { id, round }: Night): Promise<Night> {
  await admin.call(api.drawRound, { id, body: { round: round.number + 1 } });
  return admin.call(api.getNight, { id });
}
