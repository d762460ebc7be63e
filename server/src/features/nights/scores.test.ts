import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { enterPoints, startNight } from '@league/dev/actors/index.ts';
import { HOUR_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, expect, test } from 'vitest';

const world = await worldForFile();

let club, admin, al, bo, outsider, id, match;
beforeEach(async () => {
  club = await world.club(['Al', 'Bo', 'Cy', 'Di']);
  [admin, al, bo, , outsider] = [club.admin, ...club.players];
  const night = await startNight(club, [admin, ...club.players.slice(0, 3)]);
  [id, match] = [night.id, night.round.matches[0]];
});

const entry = (a, b) => ({ id: match.id, body: { entryId: randomUUID(), games: [{ a, b }] } });
const rowOf = async (player) =>
  (await player.call(api.getNight, { id })).table.find(
    ({ members }) => members[0].id === player.id,
  );
const homeOf = (player) => player.call(api.getHome, { id: club.id });

test("a player's score counts at once, and only the organiser can change it", async () => {
  await expect(enterPoints(outsider, match, 15)).rejects.toThrow('Only the players or an admin');
  expect((await enterPoints(al, match, 15)).status).toBe('confirmed');
  expect(await rowOf(al)).toMatchObject({ rank: 1, points: 15, average: 15, won: 1 });
  await expect(enterPoints(bo, match, 9)).rejects.toThrow('Only an admin can change it');

  // The organiser played in it, which in a league would need the other side's word.
  expect((await admin.call(api.correctResult, entry(9, 15))).status).toBe('confirmed');
  expect(await rowOf(al)).toMatchObject({ rank: 3, points: 9, won: 0, lost: 1 });
  await admin.call(api.voidResult, { id: match.id });
  expect(await rowOf(al)).toMatchObject({ points: 0, played: 0 });
});

test('a draw is played, and neither won nor lost, in the table, History and a profile', async () => {
  await enterPoints(al, match, 12);
  expect(await rowOf(bo)).toMatchObject({ rank: 1, played: 1, won: 0, lost: 0 });
  expect((await bo.call(api.listHistory, { id })).items[0].result.winner).toBeNull();
  expect((await bo.call(api.getPlayer, { id: bo.id })).sports).toEqual([
    { sport: 'padel', played: 1, won: 0, drawn: 1 },
  ]);
});

test('a score must share out the total, which the first score locks', async () => {
  await expect(al.call(api.enterResult, entry(15, 10))).rejects.toThrow('add up to 24');
  const body = { name: 'Club Night', pairing: 'americano', courts: 1, pointsTotal: 25 };
  await admin.call(api.changeNight, { id, body });
  await al.call(api.enterResult, entry(15, 10));
  await expect(
    admin.call(api.changeNight, { id, body: { ...body, pointsTotal: 24 } }),
  ).rejects.toMatchObject({ fields: { pointsTotal: expect.any(String) } });
});

test('Home shows a night to those in it, and keeps its matches out of their fixtures', async () => {
  expect(await homeOf(al)).toMatchObject({ fixtures: [], nights: [{ id }] });
  expect((await homeOf(outsider)).nights).toEqual([]);
});

test('a night that nobody finishes ends by itself, and later leaves Home', async () => {
  await world.passTime(11 * HOUR_MS);
  expect((await homeOf(al)).nights[0].competition.status).toBe('live');
  await world.passTime(2 * HOUR_MS);
  expect((await homeOf(al)).nights[0].competition.status).toBe('finished');
  await world.passTime(13 * HOUR_MS);
  expect((await homeOf(al)).nights).toEqual([]);
});
