import type { Timestamp } from '../../db/columns.ts';

/** One notification, sent to one session's phone. */
export interface Delivery {
  notificationId: string;
  sessionId: string;
  sentAt: string;
}

export interface NotificationTables {
  /** Tied to a session, so that signing out stops that phone's notifications. */
  pushDevices: { token: string; sessionId: string; registeredAt: Timestamp };
  /** Kept for a day. `ticketId` is set while a receipt is awaited. */
  pushDeliveries: Delivery & { ticketId: string | null };
}
