import { api } from '@league/contract';
import { signIn } from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();

const devicesOf = async (actor) => (await actor.call(api.listDevices, {})).items;
const isSignedIn = (actor) =>
  actor.call(api.getAccount, {}).then(Boolean, ({ code }) => code !== 'signedOut');

test('your devices are listed with when each was used, and only you can sign one out', async () => {
  const club = await world.club(['Asha']);
  const [phone] = club.players;
  const tablet = await signIn(world, phone.email);
  await tablet.call(api.nameDevice, { body: { name: 'iPad Air' } });
  await world.passTime(3 * DAY_MS);
  await tablet.call(api.getAccount, {});

  const [here, there] = await devicesOf(phone);
  expect([here, there]).toMatchObject([
    { isThisDevice: true, name: null },
    { isThisDevice: false, name: 'iPad Air' },
  ]);
  expect(Math.round((Date.parse(there.lastUsedAt) - Date.parse(there.signedInAt)) / DAY_MS)).toBe(
    3,
  );

  await club.admin.call(api.signOutDevice, { id: there.id });
  const stream = await tablet.call(api.followClub, { id: club.id });
  await phone.call(api.signOutDevice, { id: there.id });
  await stream.text();
  expect(await Promise.all([phone, tablet].map(isSignedIn))).toEqual([true, false]);
});

test("signing out everywhere ends all of your sessions and nobody else's", async () => {
  const [phone, other] = await Promise.all([world.person('Asha'), world.person('Ben')]);
  const tablet = await signIn(world, phone.email);
  await phone.call(api.signOutEverywhere, {});
  expect(await Promise.all([phone, tablet, other].map(isSignedIn))).toEqual([false, false, true]);
});
