import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { askToEnter, fixturesOf, playMatch, sitOut } from '../actors/index.ts';
import { startCompetition, startNextPeriod } from '../actors/index.ts';
import type { Demo } from './cast.ts';

/** A league in its second period, with one player sitting out and another asking to enter. */
export async function seedPeriods({ club, players, player, random, day }: Demo): Promise<void> {
  const { admin } = club;
  const first = await startCompetition(club, players.slice(1, 10), {
    name: 'Monthly Racketball',
    sport: 'racketball',
    startDate: day(-31),
    endDate: day(-4),
  });
  for (let box = 1; box <= first.boxCount; box += 1) {
    for (const { id } of await fixturesOf(admin, first, box)) {
      const playedOn = day(-4 - Math.floor(random() * 28));
      const body = { entryId: randomUUID(), games: playMatch(first, random), playedOn };
      await admin.call(api.enterResult, { id, body });
    }
  }
  await admin.call(api.setPeriodRules, { id: first.id, body: { placesMoved: 2, rollsOver: true } });

  const graham = player('Graham Whitlock');
  await sitOut(graham, first);
  await graham.call(api.setAway, { id: club.id, body: { until: day(16) } });
  await askToEnter(player('Hannah Brooks'), await startNextPeriod(club, first));
}
