import { Refusal, type Competition, type PeriodRules } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { lockCompetition, refuseIfFinished } from '../competitions/lock.ts';
import { getCompetition } from '../competitions/queries.ts';
import { getMyEntry } from '../entryRequests/queries.ts';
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
