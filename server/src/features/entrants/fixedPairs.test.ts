import { api } from '@league/contract';
import { addEntries, confirm, draftCompetition, enter } from '@league/dev/actors/index.ts';
import { fixtureBetween, fixturesOf, play, pointsIn } from '@league/dev/actors/index.ts';
import { startCompetition, withdraw } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fi', 'Gus']);
const [al, bo, cy, di, ed, fi, gus] = club.players;
const fixed = { sport: 'padel', format: 'doublesFixed' };
const start = () =>
  startCompetition(
    club,
    [
      [al, bo],
      [cy, di],
      [ed, fi],
    ],
    fixed,
  );
const dispute = (player, { id }) =>
  player.call(api.disputeResult, { id, body: { reason: 'Wrong' } });

test.each([
  [
    "Al can't be in two pairs",
    [
      [al, bo],
      [cy, al],
    ],
  ],
  ['A pair needs two different players', [[al, al]]],
  ['A pair needs two different players', [al]],
])('a bad pairing is refused: %s', async (message, entries) => {
  await expect(draftCompetition(club, entries, fixed)).rejects.toHaveProperty(
    'fields.entrants',
    message,
  );
});

test("either opponent confirms or disputes, and the reporter's partner does neither", async () => {
  const league = await start();
  const first = await enter(al, await fixtureBetween(league, al, cy), '6-1 6-1');
  await expect(confirm(bo, first)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(dispute(bo, first)).rejects.toMatchObject({ code: 'forbidden' });
  expect((await enter(bo, first, '6-1 6-1')).status).toBe('awaitingConfirmation');
  expect((await confirm(di, first)).status).toBe('confirmed');

  const second = await enter(bo, await fixtureBetween(league, bo, ed), '6-1 6-1');
  expect((await dispute(fi, second)).status).toBe('disputed');
  await expect(confirm(ed, second)).rejects.toThrow('an admin will settle it');
  expect(await pointsIn(al, league)).toBe('Al & Bo 5, Cy & Di 1, Ed & Fi 0');
});

test('a pair that withdrew after playing can come back together, but not with new partners', async () => {
  const league = await start();
  await play(league, al, cy, '6-1 6-1');
  await withdraw(club, league, al);
  await expect(addEntries(club, league, [[al, gus]])).rejects.toThrow(
    'Al has results here with another partner, and can only come back in that pair',
  );

  await addEntries(club, league, [[bo, al]]);
  expect(await pointsIn(al, league)).toBe('Al & Bo 5, Cy & Di 1, Ed & Fi 0');
  expect(await fixturesOf(al, league)).toHaveLength(2);
});

test('someone whose pair withdrew before playing can enter with a new partner', async () => {
  const league = await start();
  await withdraw(club, league, al);
  await addEntries(club, league, [[al, gus]]);
  expect(await pointsIn(al, league)).toBe('Cy & Di 0, Ed & Fi 0, Al & Gus 0');
});
