/** What a notification is about. `id` is that of the match, announcement or club that it opens. */
export type NotificationType =
  | 'announcement'
  | 'confirmationRequest'
  | 'challenge'
  | 'arrangement'
  | 'reminder'
  | 'reminders'
  | 'dispute'
  | 'joinRequest'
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
