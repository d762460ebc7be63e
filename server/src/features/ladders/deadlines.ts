import type { Club } from '@league/contract';
import { dayIn, daysBetween, type Day } from '@league/rules';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';

/** The eve of the walkover, unless the ladder ends sooner. */
export function lastDayToPlay(
  { endDate }: { endDate: Day | null | Expression<Day | null> },
  walkoverFrom: Day | Expression<Day>,
): RawBuilder<Day> {
  return sql`least(${walkoverFrom}::date - 1, ${endDate}::date)`;
}

export function inDays(days: number): string {
  return days === 1 ? 'tomorrow' : `in ${days} days`;
}

/** Brings unplayed challenges into line with the ladder's end date. */
export async function redateChallenges({ db }: Context, ladder: CompetitionRow): Promise<void> {
  await db
    .updateTable('matches')
    .set({ dueOn: lastDayToPlay(ladder, sql.ref('walkoverFrom')) })
    .where('competitionId', '=', ladder.id)
    .where('status', '=', 'scheduled')
    .execute();
}

/** Gives each unplayed challenge back the days for which its club was inactive. */
export async function resumeChallenges(
  { db, now }: Context,
  club: Club,
  pausedAt: string,
): Promise<void> {
  const pausedOn = dayIn(club.timeZone, new Date(pausedAt));
  const daysLost = daysBetween(pausedOn, dayIn(club.timeZone, now));
  const walkoverFrom = sql<Day>`(m.walkover_from + ${daysLost}::integer)`;
  await db
    .updateTable('matches as m')
    .from('competitions as c')
    .set({ walkoverFrom, dueOn: lastDayToPlay({ endDate: sql.ref('c.endDate') }, walkoverFrom) })
    .whereRef('c.id', '=', 'm.competitionId')
    .where('m.clubId', '=', club.id)
    .where('m.status', '=', 'scheduled')
    .where('m.walkoverFrom', '>', pausedOn)
    .execute();
}
