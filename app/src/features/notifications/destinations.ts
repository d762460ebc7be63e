import { fields, type Notification, type NotificationType } from '@league/contract';
import { object } from 'yup';
import type { Screens } from '../../navigation/RootStack';

type Destination = {
  [Name in keyof Screens]: { screen: Name; params?: Screens[Name] };
}[keyof Screens];

/** What a tap opens, once in the notification's club. `null` is that club's first screen. */
export const DESTINATIONS: Record<NotificationType, (id: string) => Destination | null> = {
  announcement: (id) => ({ screen: 'Announcement', params: { id } }),
  approval: () => null,
  arrangement: (id) => ({ screen: 'Match', params: { id } }),
  challenge: (id) => ({ screen: 'Match', params: { id } }),
  competition: (id) => ({ screen: 'Competition', params: { id } }),
  confirmationRequest: (id) => ({ screen: 'Match', params: { id } }),
  decline: () => null,
  dispute: (id) => ({ screen: 'Match', params: { id } }),
  entryRequest: () => ({ screen: 'EntryRequests' }),
  joinRequest: () => ({ screen: 'Approvals' }),
  reminder: (id) => ({ screen: 'Match', params: { id } }),
  reminders: () => null,
  subscription: () => ({ screen: 'Subscription' }),
};

const knownSubject = object({
  type: fields.choice(Object.keys(DESTINATIONS)),
  id: fields.id(),
  clubId: fields.id(),
}).required();

/** A newer server may send a type that this version of the app has never heard of. */
export function isKnownSubject(data: unknown): data is Notification['data'] {
  return knownSubject.isValidSync(data, { strict: true });
}
