import { api } from '@league/contract';
import {
  arrange,
  enter,
  fixtureBetween,
  fixturesOf,
  proposeTimes,
} from '@league/dev/actors/index.ts';
import { registerPhone, startCompetition } from '@league/dev/actors/index.ts';
import { smallBox } from '@league/test/support/smallBox.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, expect, test } from 'vitest';

const world = await worldForFile();
const SPRING = { startDate: '2027-03-01', endDate: '2027-04-10' };
beforeEach(() => world.clock.set(new Date('2027-03-20T12:00:00Z')));

const accept = (player, { id }, at) => player.call(api.acceptTime, { id, body: { at } });
const seenBy = async (player, { id }) => (await player.call(api.getMatch, { id })).match;

async function toldTo(token) {
  await world.finishJobs();
  return world.notifier.sent.filter(({ pushTokens }) => pushTokens.includes(token));
}

test("times are on the club's clock, and each step tells the other side once", async () => {
  const { admin, asha, ben, match } = await smallBox(world, SPRING);
  const [ashasPhone, bensPhone] = [await registerPhone(asha), await registerPhone(ben)];
  const propose = () => proposeTimes(asha, match, '2027-03-28 19:30', '2027-03-27 19:30');
  await Promise.all([propose(), propose()]);

  const times = ['2027-03-27T19:30:00.000Z', '2027-03-28T18:30:00.000Z'];
  expect((await seenBy(ben, match)).arrangement).toEqual({
    proposal: { proposerName: 'Asha', times, canAccept: true },
  });
  expect((await seenBy(admin, match)).arrangement).toBeNull();
  expect(await toldTo(bensPhone)).toMatchObject([
    { body: 'Asha proposes Sat 27 Mar 19:30 or Sun 28 Mar 19:30 for your match in Winter Boxes.' },
  ]);

  await Promise.all([accept(ben, match, times[1]), accept(ben, match, times[1])]);
  expect(await seenBy(asha, match)).toMatchObject({
    scheduledAt: times[1],
    arrangement: { proposal: null },
  });
  expect(await toldTo(ashasPhone)).toMatchObject([{ title: 'Match arranged' }]);

  await ben.call(api.cancelTime, { id: match.id });
  expect((await ben.call(api.cancelTime, { id: match.id })).scheduledAt).toBeNull();
  expect(await toldTo(ashasPhone)).toMatchObject([{}, { title: 'Match called off' }]);
});

test('an agreed time stands until another is accepted', async () => {
  const { asha, ben, match } = await smallBox(world, SPRING);
  const { scheduledAt } = await arrange(asha, ben, match, '2027-03-22 19:00');
  expect(await proposeTimes(ben, match, '2027-03-23 19:00')).toMatchObject({ scheduledAt });
  expect(await asha.call(api.dropProposedTimes, { id: match.id })).toMatchObject({ scheduledAt });
  await expect(accept(asha, match, '2027-03-23T19:00:00Z')).rejects.toThrow('no longer on offer');
  const moved = await arrange(ben, asha, match, '2027-03-24 19:00');
  expect(moved.scheduledAt).toBe('2027-03-24T19:00:00.000Z');
});

test('either opponent accepts, but not a partner or an admin', async () => {
  const club = await world.club(['Asha', 'Tom', 'Ben', 'Mei']);
  const [asha, tom, ben, mei] = club.players;
  const league = await startCompetition(
    club,
    [
      [asha, tom],
      [ben, mei],
    ],
    { ...SPRING, format: 'doublesFixed' },
  );
  const [match] = await fixturesOf(asha, league);
  await proposeTimes(asha, match, '2027-03-22 19:00');
  const at = '2027-03-22T19:00:00.000Z';
  for (const player of [asha, tom, club.admin])
    await expect(accept(player, match, at)).rejects.toMatchObject({ code: 'forbidden' });
  expect((await accept(mei, match, at)).scheduledAt).toBe(at);
});

test("a time that can't be played is refused by name", async () => {
  const { asha, match } = await smallBox(world, SPRING);
  for (const [time, field, message] of [
    ['2027-03-20 11:00', 'slots[1]', 'Choose a time that is still to come'],
    ['2027-04-11 10:00', 'slots[1]', 'That is after the competition ends'],
    ['2027-03-28 01:30', 'slots[1]', 'The clocks go forward that day, and skip 01:30'],
    ['2027-03-22 24:00', 'slots[1].time', 'Use a time like 19:30'],
    ['2027-02-30 10:00', 'slots[1].day', 'Choose a real date'],
  ]) {
    await expect(proposeTimes(asha, match, '2027-03-22 19:00', time)).rejects.toMatchObject({
      fields: { [field]: message },
    });
  }
  const four = [21, 22, 23, 24].map((day) => `2027-03-${day} 19:00`);
  await expect(proposeTimes(asha, match, ...four)).rejects.toThrow('The limit is 3');
});

test('a proposed time lapses once it has passed', async () => {
  const { asha, ben, match } = await smallBox(world, SPRING);
  await proposeTimes(asha, match, '2027-03-21 10:00');
  world.clock.set(new Date('2027-03-21T10:01:00Z'));
  expect((await seenBy(ben, match)).arrangement).toEqual({ proposal: null });
  await expect(accept(ben, match, '2027-03-21T10:00:00Z')).rejects.toThrow('no longer on offer');
});

test('an evening that is offered to two opponents goes to the first', async () => {
  const { club, competition, asha, ben, match } = await smallBox(world, SPRING, ['Cara']);
  const cara = club.players[2];
  const second = await fixtureBetween(competition, asha, cara);
  await proposeTimes(asha, second, '2027-03-22 19:00', '2027-03-22 19:40');
  await arrange(asha, ben, match, '2027-03-22 19:00');
  await expect(accept(cara, second, '2027-03-22T19:00:00Z')).rejects.toThrow(
    'Asha already has a match at that time',
  );
  expect((await accept(cara, second, '2027-03-22T19:40:00Z')).scheduledAt).not.toBeNull();
});

test('an evening that is accepted in several competitions at once goes to one', async () => {
  const { club, asha, ben } = await smallBox(world, SPRING);
  const matches = [];
  for (const name of ['Cup', 'Plate', 'Shield', 'Bowl']) {
    const competition = await startCompetition(club, [asha, ben], { ...SPRING, name });
    const match = await fixtureBetween(competition, asha, ben);
    matches.push(await proposeTimes(asha, match, '2027-03-22 19:00'));
  }
  const answers = await Promise.allSettled(
    matches.map((match) => accept(ben, match, '2027-03-22T19:00:00Z')),
  );
  expect(answers.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a result ends the arranging, and voiding it starts afresh', async () => {
  const { admin, asha, ben, match } = await smallBox(world, SPRING);
  const { scheduledAt } = await arrange(asha, ben, match, '2027-03-20 13:00');
  await proposeTimes(ben, match, '2027-03-23 19:00');
  world.clock.set(new Date('2027-03-20T14:00:00Z'));
  expect(await enter(asha, match, '11-1 11-1 11-1')).toMatchObject({
    scheduledAt,
    arrangement: null,
  });
  await expect(proposeTimes(ben, match, '2027-03-24 19:00')).rejects.toThrow(
    'no longer to be played',
  );
  await admin.call(api.voidResult, { id: match.id });
  expect(await seenBy(asha, match)).toMatchObject({
    scheduledAt: null,
    arrangement: { proposal: null },
  });
});

test('against someone with no account, a player records the one time that they agreed', async () => {
  const { asha, ben, match } = await smallBox(world, SPRING);
  const { db } = world.server.context();
  await db.updateTable('memberships').set({ userId: null }).where('id', '=', ben.id).execute();
  await expect(proposeTimes(asha, match, '2027-03-22 19:00', '2027-03-23 19:00')).rejects.toThrow(
    "isn't on the app",
  );
  expect((await proposeTimes(asha, match, '2027-03-22 19:00')).scheduledAt).toBe(
    '2027-03-22T19:00:00.000Z',
  );
});
