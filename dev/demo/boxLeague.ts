import { api } from '@league/contract';
import { enter, fixtureBetween, fixturesOf, startCompetition } from '../actors/index.ts';
import type { Demo } from './cast.ts';
import { playFixture } from './playFixture.ts';

/** Three boxes, part played. Asha has Ben still to play and a result to confirm. */
export async function seedBoxLeague(demo: Demo): Promise<void> {
  const { club, players, player, random, day } = demo;
  const league = await startCompetition(club, [...players, club.admin], {
    name: 'Squash Boxes',
    startDate: day(-18),
    endDate: day(12),
  });

  const [asha, zoe] = [player('Asha Patel'), player('Zoë Müller')];
  await playFixture(demo, await fixtureBetween(league, asha, player('Tom Reid')));
  await enter(zoe, await fixtureBetween(league, zoe, asha), '11-8 9-11 7-11 10-12');

  const [priya, graham] = [player('Priya Nair'), player('Graham Whitlock')];
  const { id } = await enter(priya, await fixtureBetween(league, priya, graham), '11-6 11-9 11-7');
  await graham.call(api.disputeResult, {
    id,
    body: { reason: 'I won the second game, so it was 3–1' },
  });

  for (let box = 1; box <= league.boxCount; box += 1) {
    for (const match of await fixturesOf(asha, league, box)) {
      if (!match.mySide && !match.result && random() < 0.65) await playFixture(demo, match);
    }
  }
}
