import { api } from '@league/contract';
import { addEntries, draftCompetition, entrantOf, entrantsOf } from '@league/dev/actors/index.ts';
import {
  fixturesOf,
  play,
  pointsIn,
  startCompetition,
  withdraw,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fi', 'Gus', 'Hal', 'Ivy', 'Jo']);
const { admin, players } = club;
const [al, bo, cy, di, ed, fi] = players;
const WIN = '11-1 11-1 11-1';

const start = (size, boxSize, more) =>
  startCompetition(club, players.slice(0, size), { boxSize, ...more });
const historyOf = async ({ id }) => (await admin.call(api.listHistory, { id })).items;
const move = async (league, player, box, boxCount) =>
  admin.call(api.moveEntrant, {
    id: (await entrantOf(club, league, player)).id,
    body: { box, boxCount },
  });

/** Each box as its players' initials. */
async function boxesOf(league) {
  const { boxCount } = await admin.call(api.getCompetition, { id: league.id });
  const boxes = Array.from({ length: boxCount }, () => '');
  for (const { box, members } of await entrantsOf(club, league))
    boxes[box - 1] += members[0].name[0];
  return boxes.join(' ');
}

test('someone who withdraws after two matches keeps those, and a redraw gives them no others', async () => {
  const league = await start(5, 5);
  await play(league, ed, al, WIN);
  await play(league, bo, ed, WIN);
  await withdraw(club, league, ed);
  await admin.call(api.generateFixtures, { id: league.id });

  expect(await pointsIn(al, league)).toBe('Ed 6, Bo 5, Al 1, Cy 0, Di 0');
  expect(await historyOf(league)).toHaveLength(2);
  expect((await fixturesOf(ed, league)).map(({ mySide }) => mySide)).toEqual(Array(6).fill(null));
});

test('a late entrant joins the bottom box, and four at once get a box of their own', async () => {
  const league = await start(5, 4);
  await addEntries(club, league, [fi]);
  await addEntries(club, league, players.slice(5));
  expect(await boxesOf(league)).toBe('ABC DEF GHIJ');
  expect(await fixturesOf(fi, league)).toHaveLength(3);
});

test('late entries never make a box that is too small to play', async () => {
  await expect(addEntries(club, await start(8, 8), [players[8]])).rejects.toThrow(
    'a new one needs 2',
  );
  const rotating = await start(4, 4, { format: 'doublesRotating' });
  await addEntries(club, rotating, players.slice(4, 9));
  expect(await boxesOf(rotating)).toBe('ABCD EFGHI');
});

test('a move gives new fixtures, leaves played matches counting, and can be undone', async () => {
  const league = await start(6, 4);
  await play(league, cy, al, WIN);
  await move(league, cy, 2);
  expect(await pointsIn(al, league)).toBe('Al 1, Bo 0');
  expect(await fixturesOf(al, league)).toHaveLength(1);
  expect(await fixturesOf(cy, league)).toHaveLength(6);

  await move(league, cy, 1);
  expect(await pointsIn(al, league)).toBe('Cy 5, Al 1, Bo 0');
  expect(await fixturesOf(al, league)).toHaveLength(2);
});

test('an emptied box closes, and two who meet again bring their result with them', async () => {
  const league = await start(9, 4);
  await play(league, di, ed, WIN);
  await play(league, di, fi, WIN);
  await move(league, di, 1);
  await move(league, ed, 1);
  await move(league, fi, 3, 3);
  await expect(move(league, fi, 3, 3)).rejects.toThrow('The boxes have just changed');

  expect(await boxesOf(league)).toBe('ABCDE FGHI');
  expect(await pointsIn(di, league)).toBe('Di 5, Ed 1, Al 0, Bo 0, Cy 0');
  expect(await fixturesOf(di, league)).toHaveLength(9);
  expect(await fixturesOf(fi, league)).toHaveLength(6);
  expect(await historyOf(league)).toHaveLength(2);
});

test('a box of one has no fixtures, and closes when that one withdraws', async () => {
  const league = await start(4, 4);
  await move(league, di, 2);
  expect(await fixturesOf(di, league)).toEqual([]);
  await withdraw(club, league, di);
  expect(await boxesOf(league)).toBe('ABC');
});

test('a move to a full box, or to one that is not there, is refused', async () => {
  const league = await start(10, 5);
  for (const player of players.slice(5, 8)) await move(league, player, 1);
  await expect(move(league, players[8], 1)).rejects.toThrow('A box holds 8 at most');
  await expect(move(league, al, 4)).rejects.toThrow('There is no such box');
});

test("a finished competition's players are fixed until it is reopened", async () => {
  const league = await start(4, 4);
  const set = (status) => admin.call(api.setCompetitionStatus, { id: league.id, body: { status } });
  await set('finished');
  await expect(addEntries(club, league, [ed])).rejects.toThrow('has finished');
  await expect(withdraw(club, league, al)).rejects.toThrow('has finished');
  await set('live');
  await addEntries(club, league, [ed]);
  expect(await boxesOf(league)).toBe('ABCDE');
});

test('a move to another box of a draft moves nobody else, and holds when it starts', async () => {
  const draft = await draftCompetition(club, players.slice(0, 9), { boxSize: 4 });
  await move(draft, players[8], 1);
  await move(draft, al, 2);
  await admin.call(api.generateFixtures, { id: draft.id });
  expect(await boxesOf(draft)).toBe('BCI ADEF GH');
});
