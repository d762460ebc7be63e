import type { Notification } from '@league/contract';

export interface Notifier {
  send: (pushTokens: readonly string[], notification: Notification) => Promise<void>;
}
