import { randomUUID } from 'node:crypto';
import type { Notification, NotificationType } from '@league/contract';
import type { Notifier } from '@league/server/ports/notifier.ts';

export interface RecordingNotifier extends Notifier {
  sent: (Notification & { pushTokens: readonly string[] })[];
  /** Sorted, and with a token twice if it was told twice. */
  tokensToldOf: (type: NotificationType, id: string) => string[];
}

export function createRecordingNotifier(): RecordingNotifier {
  const sent: RecordingNotifier['sent'] = [];
  return {
    sent,
    tokensToldOf: (type, id) =>
      sent
        .filter(({ data }) => data.type === type && data.id === id)
        .flatMap(({ pushTokens }) => pushTokens)
        .sort(),
    send(pushTokens, notification) {
      sent.push({ ...notification, pushTokens });
      return Promise.resolve(pushTokens.map(() => ({ ok: true, id: randomUUID() })));
    },
    getReceipts: (ticketIds) => Promise.resolve(new Map(ticketIds.map((id) => [id, { ok: true }]))),
  };
}
