import { api, competitionSettings, nameSide } from '@league/contract';
import { challenge, confirm, enter, entryFor, fixturesOf } from '@league/dev/actors/index.ts';
import { playChallenge, rungOf, rungsOf, startCompetition } from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed']);
const { admin } = club;
const [al, bo, cy, di, ed] = club.players;
const [WIN, LOSS] = ['11-5 11-5 11-5', '5-11 5-11 5-11'];

let ladder;
beforeEach(async () => {
  ladder = await startCompetition(club, club.players, { type: 'ladder' });
});

async function order() {
  const rungs = await rungsOf(admin, ladder);
  expect(rungs.map(({ rung }) => rung)).toEqual(rungs.map((_, index) => index + 1));
  return rungs.map(({ members }) => nameSide(members)).join(' ');
}

const move = async (player, rung, by = admin) =>
  by.call(api.moveToRung, { id: (await rungOf(ladder, player)).id, body: { rung } });
const remove = async (player) => admin.call(api.withdrawEntrant, await rungOf(ladder, player));
const add = ({ id }) => admin.call(api.addEntrants, { id: ladder.id, body: { entrants: [[id]] } });
const correct = (match, player, score) =>
  admin.call(api.correctResult, { id: match.id, body: entryFor(player, match, score) });

test("once confirmed, a winning challenger takes the loser's rung, with points and movement", async () => {
  const match = await enter(di, await challenge(ladder, di, bo), WIN);
  expect(await order()).toBe('Al Bo Cy Di Ed');
  await confirm(bo, match);
  expect(await order()).toBe('Al Di Bo Cy Ed');
  const rungs = await rungsOf(di, ladder);
  expect(rungs.map(({ points }) => points)).toEqual([0, 5, 1, 0, 0]);
  expect(rungs.map(({ movement }) => movement)).toEqual([0, 2, -1, -1, 0]);
  expect((await cy.call(api.getCompetition, ladder)).myPlace.rank).toBe(4);
  expect((await al.call(api.getRung, rungs[1])).items).toMatchObject([{ id: match.id }]);
  expect((await al.call(api.getRung, rungs[0])).items).toEqual([]);
});

test('a losing challenger moves nothing, and points add up', async () => {
  await playChallenge(ladder, di, bo, LOSS);
  await playChallenge(ladder, cy, bo, LOSS);
  expect(await order()).toBe('Al Bo Cy Di Ed');
  expect(await rungOf(ladder, bo)).toMatchObject({ points: 10, played: 2, won: 2 });
});

test('a result that confirms itself moves the rungs, and the movement shows for a week', async () => {
  await enter(di, await challenge(ladder, di, bo), WIN);
  await world.passTime(2 * DAY_MS);
  expect(await rungOf(ladder, di)).toMatchObject({ rung: 2, movement: 2 });
  await world.passTime(7 * DAY_MS);
  expect(await rungOf(ladder, di)).toMatchObject({ rung: 2, movement: 0 });
});

test('the move uses the rungs at confirmation, however far apart they are by then', async () => {
  const match = await challenge(ladder, cy, al);
  await move(cy, 5);
  await confirm(al, await enter(cy, match, WIN));
  expect(await order()).toBe('Cy Al Bo Di Ed');
});

test('a winner who is by then above the loser stays put', async () => {
  const match = await challenge(ladder, di, cy);
  await move(di, 1);
  await confirm(cy, await enter(di, match, WIN));
  expect(await order()).toBe('Di Al Bo Cy Ed');
});

test('editing or voiding an old result gives the ladder that would have been', async () => {
  const old = await playChallenge(ladder, di, bo, LOSS);
  await playChallenge(ladder, ed, di, WIN);
  expect(await order()).toBe('Al Bo Cy Ed Di');
  await correct(old, di, WIN);
  expect(await order()).toBe('Al Ed Di Bo Cy');
  await admin.call(api.voidResult, { id: old.id });
  expect(await order()).toBe('Al Bo Cy Ed Di');
  expect(await rungOf(ladder, bo)).toMatchObject({ points: 0, played: 0, movement: 0 });
});

test('an old result that must be confirmed again keeps its first place in the order', async () => {
  await add(admin);
  const old = await playChallenge(ladder, admin, cy, WIN);
  await playChallenge(ladder, cy, admin, WIN);
  const open = await challenge(ladder, cy, al);
  await correct(old, admin, '11-9 11-9 11-9');
  await confirm(cy, old);
  expect(await order()).toBe('Al Bo Cy Olivia Grant Di Ed');
  expect((await rungOf(ladder, cy)).challengeId).toBe(open.id);
});

test("a leaver's gap closes and their challenge is cancelled, and they come back at the bottom", async () => {
  await playChallenge(ladder, bo, al, WIN);
  await challenge(ladder, cy, bo);
  await remove(bo);
  await remove(di);
  expect(await order()).toBe('Al Cy Ed');
  expect(await fixturesOf(cy, ladder)).toEqual([]);
  expect((await rungOf(ladder, cy)).challengeId).toBeNull();
  await add(di);
  await add(bo);
  expect(await order()).toBe('Al Cy Ed Di Bo');
  expect((await rungOf(ladder, bo)).points).toBe(5);
});

test('a result entered before a player left earns its points, and moves nobody', async () => {
  const match = await enter(di, await challenge(ladder, di, bo), WIN);
  await remove(di);
  expect((await rungOf(ladder, bo)).challengeId).toBeNull();
  await add(di);
  await confirm(bo, match);
  expect(await order()).toBe('Al Bo Cy Ed Di');
  expect((await rungOf(ladder, di)).points).toBe(5);
});

test('only an admin reorders, and only onto a rung that exists', async () => {
  await expect(move(ed, 1, ed)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(move(al, 6)).rejects.toMatchObject({ fields: { rung: 'The bottom rung is 5' } });
  await Promise.all([move(al, 3), move(al, 3)]);
  expect(await order()).toBe('Bo Cy Al Di Ed');
});

test('a ladder that goes back to a draft starts again from its seeding', async () => {
  await move(ed, 1);
  const settings = competitionSettings.cast(ladder, { stripUnknown: true });
  await admin.call(api.editCompetition, { id: ladder.id, body: { ...settings, type: 'box' } });
  expect(await order()).toBe('');
  await admin.call(api.editCompetition, { id: ladder.id, body: settings });
  await admin.call(api.generateFixtures, { id: ladder.id });
  expect(await order()).toBe('Al Bo Cy Di Ed');
});
