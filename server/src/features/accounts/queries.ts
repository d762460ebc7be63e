import type { Account } from '@league/contract';
import type { Context } from '../../context.ts';
import { listMemberships } from '../clubs/queries.ts';

export async function getAccount(ctx: Context, userId: string): Promise<Account> {
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'biometricEnabled'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { user, memberships: await listMemberships(ctx, userId) };
}

export function findUser(
  { db }: Context,
  email: string,
): Promise<{ id: string; passwordHash: string } | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}
