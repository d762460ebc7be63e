import { api, pathTo } from '@league/contract';
import type { UserContext } from '../../context.ts';
import { newToken } from '../accounts/secrets.ts';

export async function getCalendarLink(ctx: UserContext): Promise<{ url: string | null }> {
  const feed = await ctx.db
    .selectFrom('calendarFeeds')
    .select('token')
    .where('userId', '=', ctx.userId)
    .executeTakeFirst();
  return { url: feed ? addressOf(ctx, feed) : null };
}

export async function createCalendarLink(ctx: UserContext): Promise<{ url: string }> {
  const { db, userId } = ctx;
  const feed = await db
    .insertInto('calendarFeeds')
    .values({ userId, token: newToken() })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  return { url: addressOf(ctx, feed) };
}

export async function revokeCalendarLink({ db, userId }: UserContext): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
}

function addressOf({ settings }: UserContext, feed: { token: string }): string {
  return settings.PUBLIC_URL + pathTo(api.getCalendarFeed, feed);
}
