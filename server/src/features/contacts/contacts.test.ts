import { api } from '@league/contract';
import { admit, play } from '@league/dev/actors/index.ts';
import { smallBox } from '@league/test/support/smallBox.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';
import { readNumber } from './readNumber.ts';

const world = await worldForFile();

const share = (player, { id }) =>
  player.call(api.shareNumber, { id, body: { number: '07700 900123', ways: ['text'] } });
const contactsFor = async (player, { id }) =>
  (await player.call(api.listContacts, { id })).contacts;

test.each([
  ['07700900123', 'Europe/London', '+44 7700 900123'],
  ['(07700) 900-123', 'Europe/London', '+44 7700 900123'],
  ['+44 (0)7700 900 123', 'Europe/London', '+44 7700 900123'],
  ['0044 7700 900123', 'Europe/Paris', '+44 7700 900123'],
  ['447700900123', 'Europe/London', '+44 7700 900123'],
  ['\u202a+44 7700 900123\u202c', 'UTC', '+44 7700 900123'],
  ['06.39.98.12.34', 'Europe/Paris', '+33 6 39 98 12 34'],
  ['(212) 555-0123', 'US/Eastern', '+1 212 555 0123'],
])('%s, typed in %s, is %s', (typed, timeZone, number) => {
  expect(readNumber(typed, timeZone)).toBe(number);
});

test.each(['ask at the desk', '900123', '07700 900123 456', '020 7946 0123 ext. 4'])(
  '%s is refused',
  (typed) => {
    expect(() => readNumber(typed, 'Europe/London')).toThrow('Enter one whole phone number');
  },
);

test('a number reaches only the players in its match, and only until that is settled', async () => {
  const { club, admin, competition, asha, ben, match } = await smallBox(world, {}, ['Cara']);
  expect(await contactsFor(asha, match)).toEqual([]);
  await share(ben, club);
  expect(await contactsFor(asha, match)).toMatchObject([
    { person: { name: 'Ben' }, number: '+44 7700 900123', ways: ['text'] },
  ]);
  for (const onlooker of [admin, club.players[2]])
    expect(await contactsFor(onlooker, match)).toEqual([]);
  await play(competition, asha, ben, '11-1 11-1 11-1');
  expect(await contactsFor(asha, match)).toEqual([]);
});

test('a number is shared in one club, and deleted on stopping or leaving', async () => {
  const { club, asha, ben, match } = await smallBox(world);
  const other = await world.club();
  await share(await admit(other, ben), other);
  expect(await contactsFor(asha, match)).toEqual([]);

  await share(ben, club);
  await ben.call(api.stopSharingNumber, { id: club.id });
  expect(await contactsFor(asha, match)).toEqual([]);

  await ben.call(api.leaveClub, { id: other.id, body: {} });
  await admit(other, ben);
  expect(await ben.call(api.getMyNumber, { id: other.id })).toEqual({ shared: null });
});
