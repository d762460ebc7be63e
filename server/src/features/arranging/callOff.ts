import { sql, type Expression, type NotNull } from 'kysely';
import type { Context } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { notifyOrEmail } from '../notifications/notifyMembers.ts';
import { nameTime } from './notifications.ts';

/** Call it before matches go, be they `some` or all, so that nobody turns up for one. */
export async function callOffArranged(
  ctx: Context,
  { id, clubId, name }: CompetitionRow,
  some: Expression<boolean> = sql.lit(true),
): Promise<void> {
  const arranged = await ctx.db
    .selectFrom('matches')
    .select(['players', 'scheduledAt'])
    .select(sql<string>`(select time_zone from clubs where id = ${clubId})`.as('timeZone'))
    .where('competitionId', '=', id)
    .where(some)
    .where('scheduledAt', '>', ctx.now.toISOString())
    .$narrowType<{ scheduledAt: NotNull }>()
    .execute();

  for (const { players, scheduledAt, timeZone } of arranged) {
    await notifyOrEmail(ctx, players, {
      title: 'Match called off',
      body: `Your match on ${nameTime(timeZone, scheduledAt)} is no longer part of ${name}.`,
      data: { type: 'reminders', id: clubId, clubId },
    });
  }
}
