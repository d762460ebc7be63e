import type { Notification } from '@league/contract';
import type { Notifier } from '@league/server/ports/notifier.ts';

export interface RecordingNotifier extends Notifier {
  sent: (Notification & { pushTokens: readonly string[] })[];
}

export function createRecordingNotifier(): RecordingNotifier {
  const sent: RecordingNotifier['sent'] = [];
  return {
    sent,
    send(pushTokens, notification) {
      sent.push({ ...notification, pushTokens });
      return Promise.resolve();
    },
  };
}
