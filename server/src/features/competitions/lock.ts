import { Refusal } from '@league/contract';
import type { Expression } from 'kysely';
import type { Context } from '../../context.ts';
import { publishChange } from '../live/signals.ts';
import type { CompetitionRow } from './tables.ts';

/**
 * Every write to a competition starts here, so that they go one at a time and each reads what the
 * last one left. The club is told of the change if the transaction commits.
 */
export async function lockCompetition(
  ctx: Context,
  clubId: string,
  id: string | Expression<string>,
): Promise<CompetitionRow> {
  const competition = await ctx.db
    .selectFrom('competitions')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(Refusal.notFound);
  await publishChange(ctx, clubId, { topic: 'competitions', competitionId: competition.id });
  return competition;
}

export function refuseIfFinished({ status }: CompetitionRow): void {
  if (status === 'finished') throw new Refusal('conflict', 'This competition has finished');
}
