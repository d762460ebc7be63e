import type { api, Body, Reply } from '@league/contract';
import type { UserContext } from '../../context.ts';
import { hasPush } from '../notifications/devices.ts';

export async function getReminders(ctx: UserContext): Promise<Reply<typeof api.getReminders>> {
  const muted = await ctx.db
    .selectFrom('mutedReminders')
    .select('kind')
    .where('userId', '=', ctx.userId)
    .execute();
  return {
    muted: muted.map(({ kind }) => kind),
    sentBy: (await hasPush(ctx, ctx.userId)) ? 'push' : 'email',
  };
}

export async function setReminder(
  { db, userId }: UserContext,
  { kind, isOn }: Body<typeof api.setReminder>,
): Promise<void> {
  const change = isOn
    ? db.deleteFrom('mutedReminders').where('userId', '=', userId).where('kind', '=', kind)
    : db
        .insertInto('mutedReminders')
        .values({ userId, kind })
        .onConflict((conflict) => conflict.doNothing());
  await change.execute();
}
