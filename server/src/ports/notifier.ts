import type { Notification } from '@league/contract';

/** The most tokens, or tickets, in one call. */
export const PUSH_BATCH_SIZE = 100;

export interface PushFailure {
  ok: false;
  /** Safe to log: it holds no token. */
  reason: string;
  isTokenDead: boolean;
}

/** Whether the service took a message. */
export type Ticket = { ok: true; id: string } | PushFailure;

/** Whether it could pass that message on. */
export type Receipt = { ok: true } | PushFailure;

export interface Notifier {
  /** A ticket for each token, in order. It throws only if nothing went out, so a retry is safe. */
  send: (pushTokens: readonly string[], notification: Notification) => Promise<Ticket[]>;
  /** The receipts that are ready, by ticket id. */
  getReceipts: (ticketIds: readonly string[]) => Promise<Map<string, Receipt>>;
}
