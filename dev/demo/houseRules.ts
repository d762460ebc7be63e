import { playChallenge, putOnWall, startCompetition } from '../actors/index.ts';
import type { Demo } from './cast.ts';

/** A ladder with rules of its own, on the wall. Mei and Tom are waiting for a rematch. */
export async function seedHouseRules({ club, players, player, day }: Demo): Promise<void> {
  const ladder = await startCompetition(club, players.slice(2, 10), {
    name: 'Quick Badminton',
    type: 'ladder',
    sport: 'badminton',
    scoring: 'par15',
    startDate: day(-10),
    bestOf: 1,
    pointsTable: { played: [{ winner: 2, loser: 1 }], walkover: { winner: 2, loser: 0 } },
    reach: 2,
    daysToPlay: 7,
    rematchDays: 7,
  });
  await playChallenge(ladder, player('Mei Lin'), player('Tom Reid'), '21-20');
  await putOnWall(club, ladder);
}
