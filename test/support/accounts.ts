import { DAY_MS, later } from '@league/rules';
import type { Context } from '@league/server/context.ts';
import { hashSecret } from '@league/server/features/accounts/secrets.ts';

interface SignedIn {
  userId: string;
  name: string;
  token: string;
}

export const emailOfAccount = (userId: string): string => `${userId}@example.com`;

/** Signed-in accounts by the thousand, which signing up is too slow and too well guarded to give. */
export async function insertAccounts(
  { db, now }: Pick<Context, 'db' | 'now'>,
  people: readonly SignedIn[],
): Promise<void> {
  const users = people.map(({ userId, name }) => ({
    id: userId,
    email: emailOfAccount(userId),
    displayName: name,
    passwordHash: '',
    createdAt: now,
  }));
  const sessions = people.map(({ userId, token }) => ({
    userId,
    tokenHash: hashSecret(token),
    createdAt: now,
    expiresAt: later(now, 90 * DAY_MS),
  }));
  await db.insertInto('users').values(users).execute();
  await db.insertInto('sessions').values(sessions).execute();
}
