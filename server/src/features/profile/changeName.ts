import type { UserContext } from '../../context.ts';
import { publishChange } from '../live/signals.ts';

/** A club that the person is no longer in keeps the name that it knew them by. */
export async function changeName(ctx: UserContext, name: string): Promise<void> {
  const { db, userId } = ctx;
  await db.updateTable('users').set({ displayName: name }).where('id', '=', userId).execute();
  const renamed = await db
    .updateTable('memberships')
    .set({ name })
    .where('userId', '=', userId)
    .where('status', '!=', 'removed')
    .returning('clubId')
    .execute();
  for (const { clubId } of renamed) await publishChange(ctx, clubId, { topic: 'members' });
}
