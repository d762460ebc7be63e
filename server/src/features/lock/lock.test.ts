import { api } from '@league/contract';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const isOn = async (person) => (await person.call(api.getAccount, {})).user.biometricEnabled;

test("the lock is one person's own setting, off until they turn it on", async () => {
  const [asha, ben] = await Promise.all(['Asha', 'Ben'].map(world.person));
  await asha.call(api.setLock, { body: { biometricEnabled: true } });
  expect([await isOn(asha), await isOn(ben)]).toEqual([true, false]);

  await asha.call(api.setLock, { body: { biometricEnabled: false } });
  expect(await isOn(asha)).toBe(false);
});

test('setting the lock can change nothing else about an account', async () => {
  const asha = await world.person('Asha');
  const body = { biometricEnabled: true, email: 'other@example.com' };
  await expect(asha.call(api.setLock, { body })).rejects.toMatchObject({ code: 'invalid' });
  expect(await isOn(asha)).toBe(false);
});
