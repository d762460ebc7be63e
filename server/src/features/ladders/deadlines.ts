import type { Day } from '@league/rules';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';

/** The eve of the walkover, unless the ladder ends sooner. */
export function lastDayToPlay(
  { endDate }: CompetitionRow,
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
