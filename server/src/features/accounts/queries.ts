import type { Account } from '@league/contract';
import type { Context } from '../../context.ts';
import { found, prepare } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { listMemberships } from '../clubs/queries.ts';

const selectUser = prepare(({ db }, userId: Slot<string>) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'biometricEnabled'])
    .where('id', '=', userId),
);

export async function getAccount(ctx: Context, userId: string): Promise<Account> {
  const [users, memberships] = await Promise.all([
    selectUser(ctx, userId),
    listMemberships(ctx, userId),
  ]);
  return { user: found(users), memberships };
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
