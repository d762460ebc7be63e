import { secureStorage } from '@league/app/adapters/secureStorage.ts';
import { createSessionStore } from '@league/app/features/accounts/sessionStore.ts';
import { createLockStore } from '@league/app/features/lock/lockStore.ts';
import { MINUTE_MS } from '@league/rules';
import { waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

afterEach(() => secureStorage.removeItem('lock'));

async function launchLock() {
  const lock = createLockStore(secureStorage, createSessionStore(secureStorage));
  await waitFor(() => expect(lock.getState().isRestored).toBe(true));
  return lock.getState;
}

test('a value is kept until it is removed, and then reads as null', async () => {
  await secureStorage.setItem('session', 'token');
  expect(await secureStorage.getItem('session')).toBe('token');
  await secureStorage.removeItem('session');
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('the lock is off with no record, and on when its record cannot be read', async () => {
  expect((await launchLock())().isArmed).toBe(false);
  getItemAsync.mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('Could not decrypt'));
  expect((await launchLock())()).toMatchObject({ isArmed: true, isVerified: false });
});

test.each([
  ['just under five minutes', 5 * MINUTE_MS - 1, true],
  ['five minutes', 5 * MINUTE_MS, false],
  ['a clock that was put back', -1, false],
])('the lock judges an absence of %s', async (_, awayMs, staysOpen) => {
  const lock = await launchLock();
  lock().setArmed(true);
  lock().leave(0);
  lock().comeBack(awayMs);
  expect(lock().isVerified).toBe(staysOpen);
});
