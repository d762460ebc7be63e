import { Refusal } from '@league/contract';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { newToken } from './secrets.ts';

// OWASP's figures for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const COMMON = new Set(dictionary['passwords-common']);
const DECOY_HASH = await hash(newToken(), COST);

export function hashNewPassword(password: string): Promise<string> {
  if (COMMON.has(password.toLowerCase())) {
    throw Refusal.ofField('password', 'That password is too common. Try three unrelated words');
  }
  return hash(canonical(password), COST);
}

/** Takes as long with no account as with one, so that timing doesn't tell them apart. */
export function isRightPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? DECOY_HASH, canonical(password));
}

/** Keyboards differ in how they write an accented letter. */
function canonical(password: string): string {
  return password.normalize('NFKC');
}
