import { api } from '@league/contract';
import {
  arrange,
  challenge,
  fixtureBetween,
  play,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { smallBox } from '@league/test/support/smallBox.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, expect, test } from 'vitest';

const world = await worldForFile();
const startDate = '2027-03-01';
beforeEach(() => world.clock.set(new Date('2027-03-01T10:00Z')));

async function behindOn(dayOfMarch, { id, admin }) {
  world.clock.set(new Date(`2027-03-${dayOfMarch}T12:00Z`));
  const { items, total } = await admin.call(api.listPlayersBehind, { id });
  expect(total).toBe(items.length);
  return items.map(({ name, backlogs: [{ outstanding, overdue }] }) => [
    name,
    outstanding,
    overdue,
  ]);
}

test('in a box, a player is behind by the pace, and near the end by any match not arranged', async () => {
  const { club, competition, asha, ben } = await smallBox(
    world,
    { startDate, endDate: '2027-03-20' },
    ['Cara', 'Dev'],
  );
  const cara = club.players[2];
  await play(competition, asha, ben, '11-1 11-1 11-1');
  await arrange(asha, cara, await fixtureBetween(competition, asha, cara), '2027-03-19 19:00');

  expect(await behindOn('03', club)).toEqual([]);
  expect(await behindOn('10', club)).toEqual([['Dev', 3, 0]]);
  expect(await behindOn('16', club)).toEqual([
    ['Dev', 3, 0],
    ['Ben', 2, 0],
    ['Cara', 2, 0],
    ['Asha', 1, 0],
  ]);
});

test('on a ladder, both sides of an overdue challenge are behind', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara']);
  const ladder = await startCompetition(club, club.players, { type: 'ladder', startDate });
  await challenge(ladder, club.players[1], club.players[0]);
  expect(await behindOn('10', club)).toEqual([]);
  expect(await behindOn('17', club)).toEqual([
    ['Asha', 1, 1],
    ['Ben', 1, 1],
  ]);
});

test('a match against someone who is away puts nobody behind until they are back', async () => {
  const { club, asha } = await smallBox(world, { startDate, endDate: '2027-03-20' }, ['Cara']);
  await asha.call(api.setAway, { id: club.id, body: { until: '2027-03-16' } });
  expect(await behindOn('16', club)).toEqual([
    ['Ben', 1, 0],
    ['Cara', 1, 0],
  ]);
  expect(await behindOn('17', club)).toHaveLength(3);
});
