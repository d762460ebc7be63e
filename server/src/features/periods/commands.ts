import { Refusal, type Competition, type PeriodRules } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext, Context } from '../../context.ts';
import { lockCompetition, refuseIfFinished } from '../competitions/lock.ts';
import { getCompetition } from '../competitions/queries.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { loadEntrants } from '../entrants/queries.ts';
import { getMyEntry } from '../entryRequests/queries.ts';
import { publishChange } from '../live/signals.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { refuseUnlessBoxes } from './series.ts';

export async function setPeriodRules(
  ctx: ClubContext,
  id: string,
  rules: PeriodRules,
): Promise<Competition> {
  const competition = await lockCompetition(ctx, ctx.club.id, id);
  refuseUnlessBoxes(competition);
  refuseIfFinished(competition);
  if (rules.rollsOver && !competition.endDate)
    throw Refusal.ofField('rollsOver', 'Give the competition an end date first');
  await ctx.db.updateTable('competitions').set(rules).where('id', '=', id).execute();
  return getCompetition(ctx, id);
}

export async function setSittingOut(
  ctx: ClubContext,
  id: string,
  sitsOutNext: boolean,
): Promise<void> {
  const competition = await lockCompetition(ctx, ctx.club.id, id);
  const { can } = await getMyEntry(ctx, id);
  refuseUnlessBoxes(competition);
  refuseIfFinished(competition);
  if (!can.sitOut) throw new Refusal('forbidden', "You don't have a place in this period");

  for (const table of ['entrants', 'absentees'] as const) {
    await ctx.db
      .updateTable(table)
      .set({ sitsOutNext })
      .where('competitionId', '=', id)
      .where(sql<boolean>`${ctx.member.id} = any(member_ids)`)
      .execute();
  }
}

/** What follows from a later period's going live, whether an admin or the clock started it. */
export async function announcePeriod(ctx: Context, competition: CompetitionRow): Promise<void> {
  const { id, clubId, seriesId, name, period } = competition;
  await ctx.db
    .deleteFrom('entryRequests')
    .where('seriesId', '=', seriesId)
    .where('isApproved', 'is', true)
    .execute();
  // The period before now leads here, so this is news of more than one competition.
  await publishChange(ctx, clubId, { topic: 'competitions' });
  const entrants = await loadEntrants(ctx, id);
  await notifyMembers(
    ctx,
    { memberIds: entrants.flatMap(({ memberIds }) => memberIds) },
    {
      title: name,
      body: `The boxes for period ${period} are out. See who you play.`,
      data: { type: 'competition', id, clubId },
    },
  );
}
