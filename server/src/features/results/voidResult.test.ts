import { api } from '@league/contract';
import {
  enter,
  fixturesOf,
  play,
  pointsIn,
  startCompetition,
  withdraw,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const WIN = '11-1 11-1 11-1';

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

test("a match voided after one of its players withdrew can't be played again", async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara']);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, club.players);
  const match = await play(league, asha, ben, WIN);
  await withdraw(club, league, ben);

  expect((await club.admin.call(api.voidResult, { id: match.id })).status).toBe('void');

  expect(await fixturesOf(asha, league)).toHaveLength(1);
  await expect(enter(asha, match, WIN)).rejects.toMatchObject({ code: 'notFound' });
});
