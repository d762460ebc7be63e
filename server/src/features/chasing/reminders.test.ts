import { api } from '@league/contract';
import {
  arrange,
  challenge,
  enter,
  proposeTimes,
  registerPhone,
} from '@league/dev/actors/index.ts';
import { startCompetition } from '@league/dev/actors/index.ts';
import { smallBox } from '@league/test/support/smallBox.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, expect, test } from 'vitest';
import { clubsToChase } from './clubsToChase.ts';
import { remind } from './remind.ts';

const world = await worldForFile();
const { db } = world.server.context();
const MARCH = { startDate: '2027-03-01', endDate: '2027-03-12' };

beforeEach(async () => {
  // Or each test's sweeps would chase the clubs of those before it.
  await db.deleteFrom('clubs').execute();
  world.clock.set(new Date('2027-03-01T10:00Z'));
});

async function reach(dayOfMarch) {
  world.clock.set(new Date(`2027-03-${dayOfMarch}Z`));
  await world.passTime(0);
}

const emailsTo = ({ email }) =>
  world.mailer.sent.filter(({ to, text }) => to === email && text.startsWith('A reminder'));
const subjectsFor = (player) =>
  emailsTo(player).map(({ subject }) => subject.replace('Riverside Rackets: ', ''));

test('four unplayed matches are one message, sent once: by push, or else by email', async () => {
  const { club, asha, ben } = await smallBox(world, MARCH, ['Cara', 'Dev', 'Eli']);
  const phone = await registerPhone(asha);
  await reach('06T12:00');
  expect(emailsTo(ben)).toEqual([]);

  await reach('07T12:00');
  await reach('08T12:00');
  expect(world.notifier.tokensToldOf('reminders', club.id)).toEqual([phone]);
  expect(emailsTo(asha)).toEqual([]);
  expect(subjectsFor(ben)).toEqual(['4 matches to play']);
  expect(emailsTo(ben)[0].text).toContain('- Play Asha in Winter Boxes by Fri 12 Mar.');
});

test('a match that is going at that moment is left out of a reminder', async () => {
  const { club, ben, match } = await smallBox(world, MARCH, ['Cara']);
  world.clock.set(new Date('2027-03-08T12:00Z'));
  const [daytimeClub] = await clubsToChase(world.server.context(), club.id);
  await db.transaction().execute(async (redraw) => {
    await redraw.deleteFrom('matches').where('id', '=', match.id).execute();
    await remind(world.server.context(), daytimeClub, ben.id);
  });
  expect(subjectsFor(ben)).toEqual(['1 match to play']);
});

test("nothing is sent at night in the club's own zone", async () => {
  const club = await world.club(['Asha', 'Ben'], { timeZone: 'Australia/Sydney' });
  await startCompetition(club, club.players, MARCH);
  for (const night of ['08T09:00', '08T13:30', '08T21:55']) await reach(night);
  expect(subjectsFor(club.players[0])).toEqual([]);
  await reach('08T22:00');
  expect(subjectsFor(club.players[0])).toEqual(['1 match to play']);
});

test('an arranged match is chased only once its time has gone by', async () => {
  const { asha, ben, match } = await smallBox(world, MARCH);
  await arrange(asha, ben, match, '2027-03-09 12:00');
  await reach('09T12:30');
  expect(subjectsFor(ben)).toEqual([]);
  await reach('10T12:00');
  expect(subjectsFor(ben)).toEqual(['1 match to play']);
});

test('a challenge is chased with whoever has yet to answer', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara', 'Dev']);
  const [asha, ben, cara, dev] = club.players;
  const ladder = await startCompetition(club, club.players, {
    type: 'ladder',
    startDate: '2027-03-01',
  });
  await challenge(ladder, ben, asha);
  await proposeTimes(cara, await challenge(ladder, dev, cara), '2027-03-09 19:00');
  await reach('03T12:00');
  expect(subjectsFor(asha)).toEqual([]);
  await reach('04T12:00');
  expect(club.players.map(subjectsFor)).toEqual([
    ['1 challenge to answer'],
    [],
    [],
    ['1 time to agree'],
  ]);
});

test('turning one kind off leaves the others, and a confirmation is chased after a day', async () => {
  const { asha, ben, match } = await smallBox(world, MARCH, ['Cara']);
  await ben.call(api.setReminder, { body: { kind: 'unplayed', isOn: false } });
  await reach('07T11:00');
  await enter(asha, match, '11-1 11-1 11-1');
  await reach('08T10:00');
  expect(subjectsFor(ben)).toEqual([]);
  await reach('08T12:00');
  expect([asha, ben].map(subjectsFor)).toEqual([['2 matches to play'], ['1 result to confirm']]);
});

test('an inactive club, and a player with no account, get none', async () => {
  const [lapsed, active] = [await smallBox(world, MARCH), await smallBox(world, MARCH)];
  await db
    .updateTable('clubs')
    .set({ subscriptionUntil: '2027-03-05' })
    .where('id', '=', lapsed.club.id)
    .execute();
  await db
    .updateTable('memberships')
    .set({ userId: null })
    .where('id', '=', active.ben.id)
    .execute();
  await reach('08T12:00');
  expect([lapsed.asha, active.ben, active.asha].map(subjectsFor)).toEqual([
    [],
    [],
    ['1 match to play'],
  ]);
});

test('an email that failed is tried again, and servers that race to do so send it once', async () => {
  const { club, ben } = await smallBox(world, MARCH, ['Cara']);
  const ctx = { ...world.server.context(), now: new Date('2027-03-08T12:00Z') };
  const [chased] = await clubsToChase(ctx, club.id);
  const mailer = { send: () => Promise.reject(new Error('Mail is down')) };
  await expect(remind({ ...ctx, ports: { ...ctx.ports, mailer } }, chased, ben.id)).rejects.toThrow(
    'Mail is down',
  );
  await Promise.all([1, 2, 3].map(() => remind(ctx, chased, ben.id)));
  expect(subjectsFor(ben)).toEqual(['2 matches to play']);
});

test('neither side is chased to play while one is away', async () => {
  const { club, asha, ben } = await smallBox(world, MARCH);
  await asha.call(api.setAway, { id: club.id, body: { until: '2027-03-09' } });
  await reach('09T12:00');
  expect([asha, ben].flatMap(subjectsFor)).toEqual([]);
  await reach('10T12:00');
  expect([asha, ben].flatMap(subjectsFor)).toEqual(['1 match to play', '1 match to play']);
});
