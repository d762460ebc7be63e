import { api } from '@league/contract';
import { addEntries, askToEnter, boxesOf, closePeriod } from '@league/dev/actors/index.ts';
import { decideEntry, entrantOf, entrantsOf, fixtureBetween } from '@league/dev/actors/index.ts';
import { sitOut, startCompetition, startNextPeriod, withdraw } from '@league/dev/actors/index.ts';
import { playInNameOrder } from '@league/test/support/periods.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club('Al Bo Cy Di Ed Fi Gus Hal Ivy Jo Kit'.split(' '));
const { admin, players } = club;
const [al, bo, cy, , , fi, , , , jo, kit] = players;
const conflict = { code: 'conflict' };

async function playedLeague(isPlayed) {
  const league = await startCompetition(club, players.slice(0, 10));
  await playInNameOrder(club, league, isPlayed);
  return league;
}

test('closing proposes two up and two down, once, and a later correction moves nobody', async () => {
  const league = await startCompetition(club, players.slice(0, 10), { name: 'Monthly' });
  const alsWins = [await fixtureBetween(league, al, bo), await fixtureBetween(league, al, cy)];
  await playInNameOrder(club, league);
  const [draft, again] = await Promise.all([closePeriod(club, league), closePeriod(club, league)]);
  expect(again).toMatchObject({ id: draft.id, status: 'draft', period: 2 });
  const listed = async () =>
    (await al.call(api.listCompetitions, { id: club.id })).items.filter(
      ({ name }) => name === 'Monthly',
    );
  expect(await listed()).toMatchObject([{ period: 1, status: 'finished', nextPeriodId: null }]);

  await admin.call(api.generateFixtures, { id: draft.id });
  for (const { id } of alsWins) await admin.call(api.voidResult, { id });
  expect(await boxesOf(club, draft)).toEqual(['Al, Bo, Cy, Fi, Gus', 'Di, Ed, Hal, Ivy, Jo']);
  expect(await listed()).toMatchObject([{ period: 2 }]);
  expect((await kit.call(api.listPastPeriods, { id: draft.id })).items).toMatchObject([
    { id: league.id, champions: [[{ name: 'Bo' }]] },
  ]);
  const { items } = await kit.call(api.listBoxWinners, { id: league.id });
  expect(items.map(({ members }) => members[0].name)).toEqual(['Bo', 'Fi']);
  await expect(
    admin.call(api.setCompetitionStatus, { id: league.id, body: { status: 'live' } }),
  ).rejects.toMatchObject(conflict);
});

test('adding or removing one player in a proposal moves nobody else', async () => {
  const draft = await closePeriod(club, await playedLeague());
  await addEntries(club, draft, [kit]);
  expect(await boxesOf(club, draft)).toEqual(['Al, Bo, Cy, Fi, Gus', 'Di, Ed, Hal, Ivy, Jo, Kit']);
  await withdraw(club, draft, al);
  await admin.call(api.sitEntrantOut, { id: (await entrantOf(club, draft, bo)).id });
  expect(await boxesOf(club, draft)).toEqual(['Cy, Fi, Gus', 'Di, Ed, Hal, Ivy, Jo, Kit']);
  const { items } = await admin.call(api.listAbsentees, { id: draft.id });
  await admin.call(api.restoreAbsentee, { id: items[0].id });
  expect(await boxesOf(club, draft)).toEqual(['Cy, Fi, Gus, Bo', 'Di, Ed, Hal, Ivy, Jo, Kit']);
});

test('someone who sits out keeps the promotion that they earned, for as long as they ask', async () => {
  const first = await playedLeague();
  await sitOut(fi, first);
  await expect(sitOut(kit, first)).rejects.toMatchObject({ code: 'forbidden' });
  const second = await startNextPeriod(club, first);
  expect(await boxesOf(club, second)).toEqual(['Al, Bo, Cy, Gus', 'Di, Ed, Hal, Ivy, Jo']);
  await sitOut(fi, second);
  await playInNameOrder(club, second);
  const third = await startNextPeriod(club, second);
  expect(await fi.call(api.getMyEntry, { id: third.id })).toMatchObject({ isSittingOut: true });
  expect(await entrantOf(club, await closePeriod(club, third), fi)).toMatchObject({
    proposal: { box: 1, reason: 'returning' },
  });
});

test('a player is left out after two idle periods, and not after one', async () => {
  const withoutJo = ({ sideA, sideB }) => [...sideA, ...sideB].every(({ id }) => id !== jo.id);
  const second = await startNextPeriod(club, await playedLeague(withoutJo));
  expect(second.entrantCount).toBe(10);
  await playInNameOrder(club, second, withoutJo);
  const { id } = await startNextPeriod(club, second);
  expect((await admin.call(api.listAbsentees, { id })).items).toMatchObject([
    { members: [{ name: 'Jo' }], reason: 'idle' },
  ]);
  expect((await jo.call(api.getMyEntry, { id })).can).toEqual({ ask: true, sitOut: false });
});

test('settings carry over, and a deleted proposal can be made again with its newcomers', async () => {
  const { id } = await startCompetition(club, [al, bo], { scoring: 'par15', boxSize: 7 });
  const rules = { placesMoved: 1, rollsOver: false };
  await admin.call(api.setPeriodRules, { id, body: rules });
  await askToEnter(kit, { id });
  await decideEntry(club, kit, 'nextPeriod');
  const draft = await closePeriod(club, { id });
  await expect(admin.call(api.deleteCompetition, { id })).rejects.toMatchObject(conflict);
  await admin.call(api.deleteCompetition, { id: draft.id });
  const again = await closePeriod(club, { id });
  expect(again).toMatchObject({ ...rules, scoring: 'par15', boxSize: 7 });
  expect(await boxesOf(club, again)).toEqual(['Al, Bo, Kit']);
});

test('the link on the wall passes to the next period when that starts', async () => {
  const league = await startCompetition(club, [al, bo]);
  const link = await admin.call(api.createWallLink, { id: league.id });
  const { id } = await closePeriod(club, league);
  expect(await admin.call(api.getWallLink, { id: league.id })).toEqual(link);
  await admin.call(api.generateFixtures, { id });
  expect(await admin.call(api.getWallLink, { id })).toEqual(link);
});

test('fixed pairs move together, and either partner sits the pair out', async () => {
  const pairs = [0, 2, 4, 6, 8].map((first) => players.slice(first, first + 2));
  const league = await startCompetition(club, pairs, { format: 'doublesFixed', boxSize: 4 });
  await playInNameOrder(club, league);
  const second = await startNextPeriod(club, league);
  expect(await boxesOf(club, second)).toEqual(['Al & Bo, Cy & Di, Gus & Hal', 'Ed & Fi, Ivy & Jo']);
  await sitOut(bo, second);
  expect(await boxesOf(club, await closePeriod(club, second))).toEqual([
    'Cy & Di, Gus & Hal, Ed & Fi, Ivy & Jo',
  ]);
});

test('rotating boxes merge rather than leave one with too few to play', async () => {
  const settings = { format: 'doublesRotating', boxSize: 4 };
  const league = await startCompetition(club, players.slice(0, 8), settings);
  await sitOut(al, league);
  const entrants = await entrantsOf(club, await startNextPeriod(club, league));
  expect(entrants.map(({ box }) => box)).toEqual(Array(7).fill(1));
});

test('only a box league that has started can be closed', async () => {
  const ladder = await startCompetition(club, [al, bo], { type: 'ladder' });
  await expect(closePeriod(club, ladder)).rejects.toMatchObject(conflict);
  const draft = await closePeriod(club, await startCompetition(club, [al, bo]));
  await expect(closePeriod(club, draft)).rejects.toMatchObject(conflict);
});
