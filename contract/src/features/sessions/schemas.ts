import type { InferType } from 'yup';
import { flag, id, instant, record, words } from '../../fields.ts';

export const DEVICE_NAME_LENGTH = 60;

export const signedInDevice = record({
  id: id(),
  name: words().nullable(),
  isThisDevice: flag(),
  signedInAt: instant(),
  /** Right to within a day. */
  lastUsedAt: instant(),
});
export type SignedInDevice = InferType<typeof signedInDevice>;
