import type { InferType } from 'yup';
import { choice, id, instant, record, typed, whole, words } from '../../fields.ts';

export const INVITE_CODE_LENGTH = 8;
export const INVALID_INVITE = 'Invalid or expired code';

/** Takes the code however it was typed, or the whole link that holds it. */
export const inviteCode = () =>
  typed((text) =>
    (/\/join\/([\w-]+)/i.exec(text)?.[1] ?? text)
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
      .toUpperCase(),
  )
    .length(INVITE_CODE_LENGTH, `A code has ${INVITE_CODE_LENGTH} letters and numbers`)
    .required('Enter the code from your club');

export const invite = record({
  id: id(),
  code: words(),
  /** Opens the app, or the browser, with the code filled in. */
  link: words(),
  status: choice(['open', 'expired', 'revoked']),
  expiresAt: instant().nullable(),
  uses: whole(),
});
export type Invite = InferType<typeof invite>;
