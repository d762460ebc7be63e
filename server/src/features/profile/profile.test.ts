import { api } from '@league/contract';
import {
  admit,
  apply,
  enter,
  fixtureBetween,
  play,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const WIN = '11-1 11-1 11-1';

test("totals and history hold confirmed results only, and a voided one leaves both players'", async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara', 'Dev']);
  const [asha, ben, cara, dev] = club.players;
  const league = await startCompetition(club, club.players);
  await startCompetition(club, [asha, dev], { sport: 'tennis' });
  const sportsOf = async ({ id }) => (await dev.call(api.getPlayer, { id })).sports;
  const historyOf = async ({ id }) =>
    (await dev.call(api.listPlayerMatches, { id })).items.map((match) => match.id);
  const won = await play(league, asha, ben, WIN);
  const lost = await play(league, cara, asha, WIN);
  await enter(asha, await fixtureBetween(league, asha, dev), WIN);

  expect(await sportsOf(asha)).toEqual([
    { sport: 'squash', played: 2, won: 1, drawn: 0 },
    { sport: 'tennis', played: 0, won: 0, drawn: 0 },
  ]);
  expect(await historyOf(asha)).toEqual([lost.id, won.id]);

  await club.admin.call(api.voidResult, { id: won.id });
  expect((await sportsOf(asha))[0]).toEqual({ sport: 'squash', played: 1, won: 0, drawn: 0 });
  expect(await sportsOf(ben)).toEqual([{ sport: 'squash', played: 0, won: 0, drawn: 0 }]);
  expect(await historyOf(ben)).toEqual([]);
});

test('a new name shows in each of your clubs, and a bad one changes nothing', async () => {
  const [club, other] = await Promise.all([world.club(['Asha Patel']), world.club()]);
  const [asha] = club.players;
  const elsewhere = await admit(other, asha);

  await asha.call(api.changeName, { body: { displayName: ' Asha  Reid ' } });
  await expect(asha.call(api.changeName, { body: { displayName: 'A' } })).rejects.toMatchObject({
    fields: { displayName: 'Use at least 2 characters' },
  });

  expect((await asha.call(api.getAccount, {})).user.displayName).toBe('Asha Reid');
  expect((await club.admin.call(api.getPlayer, { id: asha.id })).name).toBe('Asha Reid');
  expect((await other.admin.call(api.getPlayer, { id: elsewhere.id })).name).toBe('Asha Reid');
});

test("someone who played and left keeps their page, but an applicant and another club's member have none", async () => {
  const [club, other] = await Promise.all([world.club(['Asha', 'Ben']), world.club()]);
  const [asha, ben] = club.players;
  await play(await startCompetition(club, club.players), asha, ben, WIN);
  await ben.call(api.leaveClub, { id: club.id, body: {} });

  expect(await asha.call(api.getPlayer, { id: ben.id })).toMatchObject({
    name: 'Ben',
    standing: 'left',
  });
  for (const { id } of [await apply(club, await world.person('Cara')), other.admin])
    await expect(asha.call(api.getPlayer, { id })).rejects.toMatchObject({ code: 'notFound' });
});
