import { randomUUID } from 'node:crypto';
import { api, type Match, type Person } from '@league/contract';
import { confirm, playMatch, type Player } from '../actors/index.ts';
import type { Demo } from './cast.ts';

/** Side A enters a likely score from some day in the last `withinDays`, and side B confirms it. */
export async function playFixture(
  { club, players, random, day }: Demo,
  match: Match,
  withinDays = 14,
): Promise<void> {
  const leaderOf = (side: Person[]): Player =>
    players.find(({ id }) => id === side[0]?.id) ?? club.admin;
  const [a, b] = [leaderOf(match.sideA), leaderOf(match.sideB)];
  const edge = players.indexOf(a) < players.indexOf(b) ? 0.54 : 0.46;
  const games = playMatch(match.competition, random, edge);
  const playedOn = day(-Math.ceil(random() * withinDays));
  await confirm(
    b,
    await a.call(api.enterResult, {
      id: match.id,
      body: { entryId: randomUUID(), games, playedOn },
    }),
  );
}
