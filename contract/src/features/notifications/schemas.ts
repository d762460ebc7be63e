/** What a notification is about. `id` is that of whatever it opens, such as a match. */
export type NotificationType =
  | 'announcement'
  | 'confirmationRequest'
  | 'challenge'
  | 'arrangement'
  | 'reminder'
  | 'reminders'
  | 'dispute'
  | 'joinRequest'
  | 'entryRequest'
  | 'competition'
  | 'approval'
  | 'subscription'
  | 'decline';

export interface Notification {
  title: string;
  body: string;
  data: { type: NotificationType; id: string; clubId: string };
}

/** The Android channel that the app makes and the server sends to. */
export const NOTIFICATION_CHANNEL = 'club';
