import { hash, randomBytes, randomInt } from 'node:crypto';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** For random secrets, which need no salt. Passwords have their own hash. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
