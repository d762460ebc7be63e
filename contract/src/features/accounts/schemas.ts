import type { InferType } from 'yup';
import { flag, id, list, record, typed, words } from '../../fields.ts';
import { membership } from '../clubs/schemas.ts';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

export const password = () =>
  typed((text) => text.normalize('NFKC'))
    .max(128)
    .required('Enter a password');

export const newPassword = () => password().min(8);

export const emailedCode = () =>
  typed((text) => text.normalize('NFKC').replace(/[\s\p{Pd}]/gu, ''))
    .matches(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the email`)
    .required(`Enter the ${CODE_DIGITS} digits from the email`);

/** An emailed code works only with the id given to whoever asked for it. */
export const codeRequest = record({ codeId: id() });

const user = record({
  id: id(),
  displayName: words(),
  email: words(),
  biometricEnabled: flag(),
});

export const account = record({ user, memberships: list(membership) });
export type Account = InferType<typeof account>;

export const newSession = record({ token: words(), account });
export type NewSession = InferType<typeof newSession>;
