import { expect, test, vi } from 'vitest';

const responseTo = (id) => ({
  notification: { request: { identifier: id, content: { data: { id } } } },
});

/** The adapter on Android 13, where the prompt appears only once a channel exists. */
async function onPhone({ projectId = 'project', inExpoGo = false, launchedBy = null } = {}) {
  let hasChannel = false;
  let lastResponse = launchedBy;
  const listeners = new Set();
  vi.resetModules();
  vi.doMock('react-native', () => ({ Platform: { OS: 'android' } }));
  vi.doMock('expo', () => ({ isRunningInExpoGo: () => inExpoGo }));
  vi.doMock('expo-constants', () => ({
    default: { expoConfig: { extra: { eas: { projectId } } } },
  }));
  vi.doMock('expo-notifications', () => ({
    AndroidImportance: {},
    setNotificationHandler: vi.fn(),
    unregisterForNotificationsAsync: vi.fn(),
    setNotificationChannelAsync: async () => (hasChannel = true),
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestPermissionsAsync: async () => ({ granted: hasChannel, canAskAgain: true }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  }));
  const { push } = await import('./push');
  return { push, tap: (id) => listeners.forEach((listener) => listener(responseTo(id))) };
}

test('Android has its channel by the time that it is asked', async () => {
  const { push } = await onPhone();
  expect(await push.getPermission()).toBe('askable');
  expect(await push.askPermission()).toBe('granted');
});

test.each([{ projectId: null }, { inExpoGo: true }])(
  'notifications are not offered with %o',
  async (build) => {
    const { push } = await onPhone(build);
    expect(await push.getPermission()).toBe('unavailable');
  },
);

test('the tap that launched the app is reported once, and not again to the next account', async () => {
  const { push, tap } = await onPhone({ launchedBy: responseTo('launch') });
  const taps = [];
  const stop = push.onTap(({ id }) => taps.push(id));
  expect(taps).toEqual(['launch']);
  tap('launch');
  tap('later');
  stop();
  push.onTap(({ id }) => taps.push(id));
  expect(taps).toEqual(['launch', 'later']);
});
