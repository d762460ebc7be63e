import { challenge, startCompetition } from '../actors/index.ts';
import type { Demo } from './cast.ts';
import { playFixture } from './playFixture.ts';

const PLAYED = [
  ['Mei Lin', 'Graham Whitlock'],
  ['Asha Patel', "Callum O'Neill"],
  ['Ben Okafor', 'Sofia Rossi'],
  ['Tom Reid', 'Priya Nair'],
] as const;

/** A singles ladder on which Asha is free to challenge, and a ladder of fixed pairs. */
export async function seedLadders(demo: Demo): Promise<void> {
  const { club, players, player, day } = demo;
  const seeded = [
    player('Priya Nair'),
    player('Tom Reid'),
    player('Graham Whitlock'),
    player('Mei Lin'),
    player("Callum O'Neill"),
    player('Margaret Ashworth'),
    player('Asha Patel'),
    player('Sofia Rossi'),
    player('Luis Ortega'),
    player('Ben Okafor'),
  ];
  const settings = { type: 'ladder', startDate: day(-30) } as const;
  const singles = await startCompetition(club, seeded, {
    ...settings,
    name: 'Tennis Ladder',
    sport: 'tennis',
  });
  for (const [name, opponent] of PLAYED)
    await playFixture(demo, await challenge(singles, player(name), player(opponent)), 6);
  await challenge(singles, player('Graham Whitlock'), player('Tom Reid'));

  const pairs = [0, 2, 4, 6, 8].map((skipped) => players.toReversed().slice(skipped, skipped + 2));
  const doubles = await startCompetition(club, pairs, {
    ...settings,
    name: 'Padel Pairs Ladder',
    sport: 'padel',
    format: 'doublesFixed',
  });
  await playFixture(demo, await challenge(doubles, player('Mei Lin'), player('Luis Ortega')), 6);
}
