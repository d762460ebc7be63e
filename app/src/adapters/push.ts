import { NOTIFICATION_CHANNEL } from '@league/contract';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push, PushPermission } from '../ports/push';

const extra: { eas?: { projectId?: string } } | undefined = Constants.expoConfig?.extra;
const projectId = extra?.eas?.projectId;

let shouldShowBanner = true;

// Without a handler, one that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

export const push: Push = {
  async getPermission() {
    // Neither a build with no EAS project nor Expo Go can be given a token.
    if (!projectId || isRunningInExpoGo()) return 'unavailable';
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async askPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createChannel();
    return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
  },

  dropToken: Notifications.unregisterForNotificationsAsync,

  holdBackBanners() {
    shouldShowBanner = false;
    return () => {
      shouldShowBanner = true;
    };
  },

  onTap(listener) {
    let lastId: string | undefined;

    // The tap that launched the app can come both as the last response and as an event.
    function report(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      if (!request || request.identifier === lastId) return;
      lastId = request.identifier;
      Notifications.clearLastNotificationResponse();
      listener(request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

/** Android 13 shows no prompt until there is a channel. Older versions need one but never ask. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL, {
    name: 'Results and club news',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}
