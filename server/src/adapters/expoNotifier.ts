import { Expo } from 'expo-server-sdk';
import type { Notifier } from '../ports/notifier.ts';

export function createExpoNotifier(accessToken: string | undefined): Notifier {
  const expo = new Expo({ accessToken });
  return {
    async send(pushTokens, notification) {
      const messages = pushTokens.map((to) => ({ to, ...notification }));
      for (const chunk of expo.chunkPushNotifications(messages)) {
        await expo.sendPushNotificationsAsync(chunk);
      }
    },
  };
}
