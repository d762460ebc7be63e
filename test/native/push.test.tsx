import { push } from '@league/app/adapters/push.ts';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'project' } } } }));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

test.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('the permission %j is %s', async (reply, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(reply);
  expect(await push.getPermission()).toBe(permission);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('Expo Go offers no notifications', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  expect(await push.getPermission()).toBe('unavailable');
});

test('nor does a build with no EAS project', async () => {
  jest.resetModules().doMock('expo-constants', () => ({ expoConfig: {} }));
  const rebuilt = jest.requireActual('@league/app/adapters/push.ts');
  expect(await rebuilt.push.getPermission()).toBe('unavailable');
});

test('Android, which shows no prompt without a channel, has one in time', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted:
      Platform.OS === 'ios' || Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await push.askPermission()).toBe('granted');
});

test("the token is the EAS project's, and a failure to get one is passed on", async () => {
  Notifications.getExpoPushTokenAsync
    .mockRejectedValueOnce(new Error('Network request failed'))
    .mockResolvedValueOnce({ type: 'expo', data: 'ExponentPushToken[abc]' });
  await expect(push.getToken()).rejects.toThrow('Network');
  expect(await push.getToken()).toBe('ExponentPushToken[abc]');
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project' });
});

test('the tap that launched the app is reported once, and so is a later one', () => {
  const tap = (id) => ({
    notification: { request: { identifier: id, content: { data: { id } } } },
  });
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tap('launch'));
  push.onTap(listener);

  const [emit] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emit(tap('launch'));
  emit(tap('later'));
  expect(listener.mock.calls).toEqual([[{ id: 'launch' }], [{ id: 'later' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('while banners are held back, a notification goes only to the list', async () => {
  const release = push.holdBackBanners();
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: true,
  });
  release();
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
