import type { NewSession } from '@league/contract';
import { PASSWORD } from '@league/dev/actors/index.ts';
import { DAY_MS, later } from '@league/rules';
import type { Context } from '@league/server/context.ts';
import { hashNewPassword } from '@league/server/features/accounts/passwords.ts';
import { hashSecret } from '@league/server/features/accounts/secrets.ts';
import { startSession } from '@league/server/features/accounts/sessions.ts';

interface SignedIn {
  userId: string;
  name: string;
  token: string;
}

const PASSWORD_HASH = await hashNewPassword(PASSWORD);

/** What signing up leaves behind, without the cost of hashing the same password again. */
export async function insertAccount(
  ctx: Context,
  displayName: string,
  email: string,
): Promise<NewSession> {
  const { id } = await ctx.db
    .insertInto('users')
    .values({ email, displayName, passwordHash: PASSWORD_HASH, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return startSession(ctx, id);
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
