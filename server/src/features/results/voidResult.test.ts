import { api } from '@league/contract';
import {
  enter,
  enterPoints,
  fixturesOf,
  play,
  pointsIn,
  startCompetition,
  startNight,
  withdraw,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const WIN = '11-1 11-1 11-1';

const historyOf = async (viewer, { id }) =>
  (await viewer.call(api.getMatch, { id })).events.map(({ kind }) => kind);

test('a void that arrives again leaves the result of the replayed match alone', async () => {
  const club = await world.club(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, club.players);
  const { id, result } = await play(league, asha, ben, WIN);
  const sendVoid = () =>
    club.admin.call(api.voidResult, { id, query: { entryId: result.entryId } });

  await sendVoid();
  expect((await sendVoid()).status).toBe('void');
  await play(league, ben, asha, WIN);

  await expect(sendVoid()).rejects.toThrow('The score has just been changed');
  expect(await pointsIn(asha, league)).toBe('Ben 5, Asha 1');
});

test("a match voided after one of its players withdrew keeps its history, and can't be played again", async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara']);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, club.players);
  const match = await play(league, asha, ben, WIN);
  await withdraw(club, league, ben);

  expect((await club.admin.call(api.voidResult, { id: match.id })).status).toBe('void');

  expect(await fixturesOf(asha, league)).toHaveLength(1);
  expect((await asha.call(api.getHome, { id: club.id })).fixtures).toHaveLength(1);
  await expect(enter(asha, match, WIN)).rejects.toThrow('This result was voided');
  await club.admin.call(api.generateFixtures, { id: league.id });
  expect(await historyOf(asha, match)).toEqual(['entered', 'confirmed', 'voided']);
});

test('a match voided before one of its players withdrew keeps its history too', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara']);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, club.players);
  const match = await play(league, asha, ben, WIN);
  await club.admin.call(api.voidResult, { id: match.id });
  await withdraw(club, league, ben);

  expect(await pointsIn(asha, league)).toBe('Asha 0, Cara 0');
  expect(await historyOf(asha, match)).toEqual(['entered', 'confirmed', 'voided']);
  await expect(enter(asha, match, WIN)).rejects.toThrow('This result was voided');
});

test('a club night keeps a court whose score is voided after a player has gone home', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara', 'Dev']);
  const [asha, ben] = club.players;
  const night = await startNight(club, club.players);
  const [court] = night.round.matches;
  await enterPoints(asha, court, 15);
  await withdraw(club, night, ben);
  await club.admin.call(api.voidResult, { id: court.id });

  const { nights } = await asha.call(api.getHome, { id: club.id });
  expect(nights[0].round.matches).toHaveLength(1);
  expect((await enterPoints(asha, court, 9)).status).toBe('confirmed');
});
