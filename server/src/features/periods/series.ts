import { Refusal } from '@league/contract';
import type { Context } from '../../context.ts';
import { lockCompetition } from '../competitions/lock.ts';
import type { CompetitionRow } from '../competitions/tables.ts';

type Series = Pick<CompetitionRow, 'clubId' | 'seriesId'>;

function periodsOf({ db }: Context, { clubId, seriesId }: Series) {
  return db
    .selectFrom('competitions')
    .select('id')
    .where('clubId', '=', clubId)
    .where('seriesId', '=', seriesId);
}

export async function findNextPeriod(
  ctx: Context,
  competition: CompetitionRow,
): Promise<string | undefined> {
  const next = await periodsOf(ctx, competition)
    .where('period', '=', competition.period + 1)
    .executeTakeFirst();
  return next?.id;
}

export async function lockLatestPeriod(ctx: Context, series: Series): Promise<CompetitionRow> {
  const { id } = await periodsOf(ctx, series)
    .orderBy('period', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(Refusal.notFound);
  const latest = await lockCompetition(ctx, series.clubId, id);
  // It may have been closed while we waited.
  return (await findNextPeriod(ctx, latest)) ? lockLatestPeriod(ctx, series) : latest;
}

export async function refuseIfFollowed(ctx: Context, competition: CompetitionRow): Promise<void> {
  if (await findNextPeriod(ctx, competition))
    throw new Refusal('conflict', 'A later period follows this one, so it has to stay finished');
}

export function refuseUnlessBoxes({ type }: CompetitionRow): void {
  if (type !== 'box') throw new Refusal('conflict', 'Only a box league has periods');
}
