import { api } from '@league/contract';
import { challenge, changeSettings, confirm, draftCompetition } from '@league/dev/actors/index.ts';
import { enter, fixtureBetween, play, playChallenge, pointsIn } from '@league/dev/actors/index.ts';
import { rungOf, startCompetition } from '@league/dev/actors/index.ts';
import { addDays, DAY_MS, dayIn } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Flo'], { timeZone: 'Asia/Tokyo' });
const [al, bo, cy, , , flo] = club.players;
const startLadder = (rules) => startCompetition(club, club.players, { type: 'ladder', ...rules });

const award = (winner, loser) => ({ winner, loser });
const SEVEN_SHARED = { played: [award(6, 1), award(5, 2), award(4, 3)], walkover: award(4, 0) };
const WIN = '11-1 11-1 11-1';

test("a match carries its competition's length, which the first result locks", async () => {
  const league = await startCompetition(club, [al, bo], { bestOf: 3 });
  const match = await fixtureBetween(league, al, bo);
  expect(match.competition.bestOf).toBe(3);
  await expect(enter(al, match, WIN)).rejects.toThrow('Game 3: the match was already won');
  await enter(al, match, '11-1 11-1');
  for (const bestOf of [1, 5, null, undefined]) {
    await expect(changeSettings(club, league, { bestOf })).rejects.toHaveProperty('fields.bestOf');
  }
});

test("naming the sport's usual length is no change", async () => {
  const league = await startCompetition(club, [al, bo]);
  await play(league, al, bo, WIN);
  expect((await changeSettings(club, league, { bestOf: 5 })).bestOf).toBeNull();
});

test('badminton to 15 stops at 21', async () => {
  const league = await startCompetition(club, [al, bo], { sport: 'badminton', scoring: 'par15' });
  await expect(play(league, al, bo, '22-20 15-3')).rejects.toThrow('never goes past 21');
  await play(league, al, bo, '21-20 15-3');
  expect(await pointsIn(al, league)).toBe('Al 5, Bo 1');
});

test('changing the points table recounts played matches, retirements and walkovers', async () => {
  const league = await startCompetition(club, [al, bo, cy]);
  await play(league, al, bo, WIN);
  for (const [winner, score, outcome] of [
    [al, '1-11 1-11 3-2', 'retired'],
    [bo, '', 'walkover'],
  ]) {
    const match = await fixtureBetween(league, winner, cy);
    const concededBy = match.mySide === 'A' ? 'B' : 'A';
    await confirm(cy, await enter(winner, match, score, { outcome, concededBy }));
  }
  await changeSettings(club, league, { pointsTable: SEVEN_SHARED });
  expect(await pointsIn(al, league)).toBe('Al 10, Bo 5, Cy 3');
  await changeSettings(club, league, { pointsTable: null });
  expect(await pointsIn(al, league)).toBe('Al 10, Bo 4, Cy 3');
});

test("changing a ladder's points moves nobody", async () => {
  const ladder = await startLadder({});
  await playChallenge(ladder, cy, al, WIN);
  await changeSettings(club, ladder, { pointsTable: SEVEN_SHARED });
  expect(await rungOf(ladder, cy)).toMatchObject({ rung: 1, points: 6 });
});

test.each([
  ['bestOf', { bestOf: 2 }],
  ['pointsTable', { bestOf: 3, pointsTable: SEVEN_SHARED }],
  ['pointsTable', { pointsTable: 7 }],
  ['pointsTable.played', { pointsTable: { walkover: award(3, 0) } }],
  ['pointsTable.walkover', { pointsTable: { ...SEVEN_SHARED, walkover: null } }],
  ['pointsTable.walkover', { pointsTable: { ...SEVEN_SHARED, walkover: award(0, 1) } }],
  ['pointsTable.walkover.winner', { pointsTable: { ...SEVEN_SHARED, walkover: award(100, 0) } }],
  ['reach', { reach: 11 }],
  ['daysToPlay', { daysToPlay: 0 }],
  ['rematchDays', { rematchDays: -1 }],
])('a bad %s is refused by name', async (field, settings) => {
  await expect(draftCompetition(club, [], settings)).rejects.toHaveProperty(['fields', field]);
});

test("a ladder's range can be shorter or longer than three", async () => {
  const ladder = await startLadder({ reach: 1 });
  await expect(challenge(ladder, cy, al)).rejects.toThrow('on the rung above you');
  await changeSettings(club, ladder, { reach: 5 });
  expect((await challenge(ladder, flo, al)).isChallenge).toBe(true);
});

test('new days to play apply to new challenges only', async () => {
  const today = dayIn('Asia/Tokyo', world.clock.now());
  const ladder = await startLadder({ daysToPlay: 21 });
  const { id } = await challenge(ladder, bo, al);
  await changeSettings(club, ladder, { daysToPlay: 7 });
  expect((await bo.call(api.getMatch, { id })).match.dueOn).toBe(addDays(today, 21));
  expect((await challenge(ladder, flo, cy)).dueOn).toBe(addDays(today, 7));
});

test('a voided result delays no rematch', async () => {
  const ladder = await startLadder({ rematchDays: 3 });
  const { id } = await playChallenge(ladder, bo, al, WIN);
  await club.admin.call(api.voidResult, { id });
  expect((await challenge(ladder, bo, al)).status).toBe('scheduled');
});

test('two who have met wait for a rematch, whichever of them challenges', async () => {
  const ladder = await startLadder({ rematchDays: 3 });
  await playChallenge(ladder, cy, bo, WIN);
  const { foothold } = await bo.call(api.listRungs, { id: ladder.id });
  expect(foothold.inReach.map(({ whyNot }) => whyNot)).toEqual([null, 'Rematch in 3 days']);
  world.clock.advance(2 * DAY_MS);
  await expect(challenge(ladder, bo, cy)).rejects.toThrow('Rematch tomorrow');
  world.clock.advance(DAY_MS);
  expect((await challenge(ladder, bo, cy)).status).toBe('scheduled');
});
