import { api } from '@league/contract';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';
import { emailOf, signIn } from '../actors/index.ts';
import { DEMO_PLAYERS } from './cast.ts';
import { seedDemoClub } from './seedDemoClub.ts';

const world = await worldForFile();

test('the two printed players have a match to play, and the first a result to confirm', async () => {
  const { club } = await seedDemoClub(world);
  const home = await (
    await signIn(world, emailOf(DEMO_PLAYERS[0]))
  ).call(api.getHome, { id: club.id });
  expect(
    home.fixtures.flatMap(({ sideA, sideB }) => [...sideA, ...sideB]).map(({ name }) => name),
  ).toContain(DEMO_PLAYERS[1]);
  expect(home.unsettled.some(({ can }) => can.confirm)).toBe(true);
});
