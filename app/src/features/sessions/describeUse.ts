import type { SignedInDevice } from '@league/contract';
import { dayIn } from '@league/rules';
import { nameFullDay } from '../../ui';

/** In the phone's own time zone, since a device belongs to no club. */
export function describeUse({ isThisDevice, signedInAt, lastUsedAt }: SignedInDevice): string {
  if (isThisDevice) return 'This device';
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const nameDayOf = (iso: string): string => nameFullDay(dayIn(timeZone, new Date(iso)));
  return `Signed in ${nameDayOf(signedInAt)}\nLast used ${nameDayOf(lastUsedAt)}`;
}
