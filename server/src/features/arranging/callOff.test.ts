import { api } from '@league/contract';
import { arrange, challenge, registerPhone, startCompetition } from '@league/dev/actors/index.ts';
import { smallBox } from '@league/test/support/smallBox.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, expect, test } from 'vitest';

const world = await worldForFile();
const SPRING = { startDate: '2027-03-01', endDate: '2027-04-10' };
const SATURDAY = '2027-03-27 19:30';
beforeEach(() => world.clock.set(new Date('2027-03-20T12:00:00Z')));

async function emailsTo({ email }) {
  await world.finishJobs();
  return world.mailer.sent
    .filter(({ to, subject }) => to === email && !subject.endsWith('code'))
    .map(({ text }) => text.split('\n')[0]);
}

test('an agreed or cancelled time is emailed to a player without push, and to nobody else', async () => {
  const { asha, ben, match } = await smallBox(world, SPRING);
  await registerPhone(ben);

  await arrange(asha, ben, match, SATURDAY);
  await ben.call(api.cancelTime, { id: match.id });
  await arrange(ben, asha, match, SATURDAY);

  expect((await emailsTo(asha)).sort()).toEqual([
    'Ben agreed to Sat 27 Mar 19:30 for your match in Winter Boxes.',
    'Ben cancelled Sat 27 Mar 19:30 for your match in Winter Boxes.',
  ]);
  expect(await emailsTo(ben)).toEqual([]);
});

test.each([
  ['the opponent leaves', ({ club, ben }) => ben.call(api.leaveClub, { id: club.id, body: {} })],
  [
    'the competition is deleted',
    ({ admin, competition }) => admin.call(api.deleteCompetition, { id: competition.id }),
  ],
])('a player hears that an arranged match is off when %s', async (_, act) => {
  const box = await smallBox(world, SPRING);
  await arrange(box.ben, box.asha, box.match, SATURDAY);
  await act(box);
  expect(await emailsTo(box.asha)).toEqual([
    'Your match on Sat 27 Mar 19:30 is no longer part of Winter Boxes.',
  ]);
});

test('a withdrawn challenge that had a time is emailed too', async () => {
  const club = await world.club(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  const ladder = await startCompetition(club, club.players, { ...SPRING, type: 'ladder' });
  const match = await arrange(ben, asha, await challenge(ladder, ben, asha), SATURDAY);
  await ben.call(api.withdrawChallenge, { id: match.id });
  expect(await emailsTo(asha)).toEqual(['Ben withdrew the challenge in Winter Boxes.']);
});
