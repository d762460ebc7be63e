import type { CompetitionSettings } from '@league/contract';
import { fixturesOf, startCompetition, type Player } from '../actors/index.ts';
import type { Demo } from './cast.ts';
import { playFixture } from './playFixture.ts';

/** Fixtures and both kinds of doubles, each a few rounds in. */
export async function seedFormats(demo: Demo): Promise<void> {
  const { players, day } = demo;
  const pairs = [4, 6, 8, 10, 12].map((first) => players.slice(first, first + 2));

  await seedRounds(demo, pairs, {
    name: 'Winter Doubles',
    type: 'fixtures',
    sport: 'tennis',
    format: 'doublesFixed',
    endDate: day(19),
  });
  await seedRounds(demo, players.slice(0, 9), {
    name: 'Padel Mix-in',
    type: 'ladder',
    sport: 'padel',
    format: 'doublesRotating',
  });
  await seedRounds(demo, players.slice(-4), {
    name: 'Lunchtime League',
    type: 'fixtures',
    sport: 'tableTennis',
    returnLeg: true,
  });
}

/** Starts a competition just over two weeks ago, and plays the rounds that have gone. */
async function seedRounds(
  demo: Demo,
  entries: (Player | Player[])[],
  settings: Partial<CompetitionSettings>,
): Promise<void> {
  const { club, day } = demo;
  const competition = await startCompetition(club, entries, { ...settings, startDate: day(-15) });
  for (const match of await fixturesOf(club.admin, competition)) {
    if (match.dueOn && match.dueOn < day(0)) await playFixture(demo, match);
  }
}
