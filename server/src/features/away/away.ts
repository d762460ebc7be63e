import { MOST_DAYS_AWAY, Refusal, type Away } from '@league/contract';
import { addDays, dayIn, type Day } from '@league/rules';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import type { ClubScope } from '../../db/prepare.ts';
import { derive } from '../../db/slot.ts';
import { publishChange } from '../live/signals.ts';

/** The last day on which any of these members is away, unless that has passed. */
export function lastDayAway(
  { club, now }: ClubScope,
  memberIds: Expression<unknown>,
): RawBuilder<Day | null> {
  return sql`(
    select max(away_until) from memberships
    where id = any(${memberIds}) and away_until >= ${derive(dayIn, club.timeZone, now)}
  )`;
}

export function getAway(ctx: ClubContext): Promise<Away> {
  return ctx.db
    .selectNoFrom(lastDayAway(ctx, sql.val([ctx.member.id])).as('until'))
    .executeTakeFirstOrThrow();
}

export async function setAway(ctx: ClubContext, { until }: Away): Promise<Away> {
  const today = dayIn(ctx.club.timeZone, ctx.now);
  if (until && until < today) throw Refusal.ofField('until', 'Choose today or a later day');
  if (until && until > addDays(today, MOST_DAYS_AWAY))
    throw Refusal.ofField('until', `You can be away for up to ${MOST_DAYS_AWAY} days at a time`);

  await ctx.db
    .updateTable('memberships')
    .set({ awayUntil: until })
    .where('id', '=', ctx.member.id)
    .where('status', '=', 'active')
    .execute();
  await publishChange(ctx, ctx.club.id, { topic: 'members' });
  return { until };
}
