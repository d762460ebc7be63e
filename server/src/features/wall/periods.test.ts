import { api } from '@league/contract';
import {
  closePeriod,
  play,
  putOnWall,
  startCompetition,
  startNight,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();

test('a link and the house rules carry into the next period, from which the link can be revoked', async () => {
  const club = await world.club(['Al', 'Bo']);
  const [al, bo] = club.players;
  const first = await startCompetition(club, club.players, { bestOf: 1 });
  await play(first, bo, al, '11-4');
  const { path } = await putOnWall(club, first);
  const page = async () => (await fetch(world.url + path)).text();

  const { id, bestOf } = await closePeriod(club, first);
  expect(bestOf).toBe(1);
  expect(await page()).toMatch(/Finished.*1–0/);

  const stream = await fetch(`${world.url}${path}/events`);
  await club.admin.call(api.generateFixtures, { id });
  await stream.text();
  expect(await page()).toContain('Box 1');
  expect(await page()).not.toMatch(/Finished|1–0/);
  expect((await putOnWall(club, { id })).path).toBe(path);

  await club.admin.call(api.revokeWallLink, { id });
  expect(await page()).toContain("isn't in use");
});

test('the wall marks who would go up and who would go down', async () => {
  const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed']);
  const [al, bo, , di, ed] = club.players;
  const league = await startCompetition(club, club.players, { bestOf: 1, boxSize: 4 });
  await play(league, al, bo, '11-4');
  await play(league, ed, di, '11-4');
  const page = await (await fetch(world.url + (await putOnWall(club, league)).path)).text();

  const marks = page.matchAll(/"Going (\w+)".*?"names">(\w+)/g);
  expect([...marks].map(([, way, name]) => `${name} ${way}`)).toEqual(['Cy down', 'Ed up']);
});

test("a club night's link moves on to the next night of that name, and leads with its courts", async () => {
  const club = await world.club();
  const host = (name, ...guests) => startNight(club, [], { name, guests, format: 'singles' });
  const { id } = await host('Friday Padel', 'Al', 'Bo');
  const { path } = await putOnWall(club, { id });
  await club.admin.call(api.setCompetitionStatus, { id, body: { status: 'finished' } });

  await host('Juniors', 'Cy', 'Di');
  await host('Friday Padel', 'Ed', 'Flo');
  expect(await (await fetch(world.url + path)).text()).toMatch(/Court 1.*Flo.*Table/);
});
