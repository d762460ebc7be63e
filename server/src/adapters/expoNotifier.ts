import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { Notifier, PushFailure, Receipt } from '../ports/notifier.ts';
import { toExpoMessage } from './expoMessage.ts';

/** What the client throws: Expo's refusal, or a failed `fetch` with its cause. */
interface ClientError {
  statusCode?: number;
  code?: string;
  cause?: { code?: string };
}

/** The connection broke once open, so Expo may have the messages. */
const LOST_ANSWER = [
  'ECONNRESET',
  'UND_ERR_SOCKET',
  'UND_ERR_HEADERS_TIMEOUT',
  'UND_ERR_BODY_TIMEOUT',
];
const NO_ANSWER: PushFailure = { ok: false, reason: 'NoAnswer', isTokenDead: false };

export function createExpoNotifier(accessToken: string | undefined): Notifier {
  const expo = new Expo({ accessToken });
  return {
    async send(pushTokens, notification) {
      if (pushTokens.length === 0) return [];
      const message = toExpoMessage(notification);
      try {
        const tickets = await expo.sendPushNotificationsAsync(
          pushTokens.map((to) => ({ ...message, to })),
        );
        return tickets.map((ticket) =>
          ticket.status === 'ok' ? { ok: true, id: ticket.id } : toFailure(ticket),
        );
      } catch (thrown) {
        const error = thrown as ClientError;
        if (!LOST_ANSWER.includes(error.cause?.code ?? '')) throwWithoutTokens(error);
        return pushTokens.map(() => NO_ANSWER);
      }
    },

    async getReceipts(ticketIds) {
      const receipts = await expo
        .getPushNotificationReceiptsAsync([...ticketIds])
        .catch(throwWithoutTokens);
      return new Map(
        Object.entries(receipts).map(([id, receipt]): [string, Receipt] => [
          id,
          receipt.status === 'ok' ? { ok: true } : toFailure(receipt),
        ]),
      );
    },
  };
}

function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'Unknown';
  return { ok: false, reason, isTokenDead: reason === 'DeviceNotRegistered' };
}

/** Expo's own messages and details quote tokens, so only its codes go on to the log. */
function throwWithoutTokens({ statusCode, code, cause }: ClientError): never {
  const codes = [statusCode, code, cause?.code].filter(Boolean).join(' ');
  throw new Error(`Expo's push service failed: ${codes || 'unexpected reply'}`);
}
