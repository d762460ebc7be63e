import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import {
  changeSettings,
  draftCompetition,
  entrantsOf,
  fixturesOf,
  play,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fi', 'Gus']);
const { admin, players } = club;
const [al, bo] = players;

const boxes = async (league) =>
  (await entrantsOf(club, league)).map(({ box, members }) => `${box}${members[0].name}`).join(' ');

test('boxes follow the seeding, and change with it and with the box size', async () => {
  const draft = await draftCompetition(club, players, { boxSize: 4 });
  expect(await boxes(draft)).toBe('1Al 1Bo 1Cy 1Di 2Ed 2Fi 2Gus');
  await admin.call(api.seedEntrant, {
    id: (await entrantsOf(club, draft)).at(-1).id,
    body: { seed: 1 },
  });
  expect(await boxes(draft)).toBe('1Gus 1Al 1Bo 1Cy 2Di 2Ed 2Fi');
  await changeSettings(club, draft, { boxSize: 7 });
  expect(await boxes(draft)).toBe('1Gus 1Al 1Bo 1Cy 1Di 1Ed 1Fi');
});

test('members do not see a draft', async () => {
  const { id } = await draftCompetition(club, players);
  await expect(al.call(api.getCompetition, { id })).rejects.toMatchObject({ code: 'notFound' });
  expect((await al.call(api.getTable, { id })).rows).toEqual([]);
  expect(
    (await al.call(api.listCompetitions, { id: club.id })).items.map((each) => each.id),
  ).not.toContain(id);
});

test("a table opens at the viewer's own box", async () => {
  const { id } = await startCompetition(club, players, { boxSize: 4 });
  expect((await players[6].call(api.getTable, { id })).box).toBe(2);
  expect((await admin.call(api.getTable, { id })).box).toBe(1);
});

test('generating fixtures again keeps every match, played or not', async () => {
  const league = await startCompetition(club, players.slice(0, 4));
  const played = await play(league, al, bo, '11-1 11-1 11-1');
  const before = await fixturesOf(admin, league);
  await admin.call(api.generateFixtures, { id: league.id });
  expect(before).toHaveLength(5);
  expect(await fixturesOf(admin, league)).toEqual(before);
  expect((await admin.call(api.listHistory, { id: league.id })).items).toMatchObject([
    { id: played.id },
  ]);
});

test('the first result locks the scoring, and stops the competition being deleted', async () => {
  const league = await changeSettings(club, await startCompetition(club, [al, bo]), {
    scoring: 'par15',
  });
  await play(league, al, bo, '15-1 15-1 15-1');
  await expect(changeSettings(club, league, { scoring: 'par11' })).rejects.toHaveProperty(
    'fields.scoring',
  );
  await expect(admin.call(api.deleteCompetition, { id: league.id })).rejects.toMatchObject({
    code: 'conflict',
  });
  expect((await changeSettings(club, league, { name: 'Renamed' })).name).toBe('Renamed');
});

test.each([
  ['endDate', { startDate: '2027-05-02', endDate: '2027-05-01' }],
  ['scoring', { sport: 'tennis', scoring: 'par11' }],
  ['boxSize', { boxSize: 9 }],
])('a set-up that cannot work is refused on %s', async (field, settings) => {
  await expect(draftCompetition(club, [], settings)).rejects.toHaveProperty(['fields', field]);
});

test("another club's member is refused just as an unknown id is", async () => {
  const { admin: outsider } = await world.club();
  const draft = await draftCompetition(club, []);
  const add = (id) =>
    admin
      .call(api.addEntrants, { id: draft.id, body: { entrants: [[al.id], [id]] } })
      .catch((error) => error);
  expect(await add(outsider.id)).toEqual(await add(randomUUID()));
  expect(await entrantsOf(club, draft)).toEqual([]);
});
