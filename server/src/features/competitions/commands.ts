import { Refusal, type api, type Body, type Competition } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { idForDraft } from '../../db/idForDraft.ts';
import { callOffArranged } from '../arranging/callOff.ts';
import { lockClub } from '../clubs/queries.ts';
import { withdrawEntrant } from '../entrants/commands.ts';
import { refuseIfFollowed } from '../periods/series.ts';
import { lockCompetition } from './lock.ts';
import { getCompetition } from './queries.ts';
import { refuseUnplayedSport, withDefaults } from './settings.ts';

export async function createCompetition(
  ctx: ClubContext,
  { draftId, ...settings }: Body<typeof api.createCompetition>,
): Promise<Competition> {
  refuseUnplayedSport(ctx, settings);
  const id = idForDraft(draftId, ctx.member.id, settings);
  await ctx.db
    .insertInto('competitions')
    .values({ ...withDefaults(settings), id, clubId: ctx.club.id, createdAt: ctx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getCompetition(ctx, id);
}

export async function setCompetitionStatus(
  ctx: ClubContext,
  id: string,
  status: 'live' | 'finished',
): Promise<Competition> {
  // A removal passes over a finished competition, so none may be under way as it reopens.
  await lockClub(ctx, ctx.club.id);
  const competition = await lockCompetition(ctx, ctx.club.id, id);
  if (competition.status === 'draft')
    throw new Refusal('conflict', "This competition hasn't started yet");
  if (status === 'live') await refuseIfFollowed(ctx, competition);

  const finishedAt = status === 'finished' ? (competition.finishedAt ?? ctx.now) : null;
  await ctx.db
    .updateTable('competitions')
    .set({ status, finishedAt })
    .where('id', '=', id)
    .execute();
  if (status === 'live') await withdrawLeavers(ctx, id);
  return getCompetition(ctx, id);
}

async function withdrawLeavers(ctx: ClubContext, competitionId: string): Promise<void> {
  const leavers = await ctx.db
    .selectFrom('entrants as e')
    .innerJoin('entrantMembers as em', 'em.entrantId', 'e.id')
    .innerJoin('memberships as m', 'm.id', 'em.memberId')
    .select('e.id')
    .distinct()
    .where('e.competitionId', '=', competitionId)
    .where('e.withdrawn', 'is', false)
    .where('m.status', 'not in', ['active', 'guest'])
    .execute();
  for (const { id } of leavers) await withdrawEntrant(ctx, ctx.club.id, id);
}

export async function deleteCompetition(ctx: ClubContext, id: string): Promise<void> {
  const competition = await lockCompetition(ctx, ctx.club.id, id);
  await refuseIfFollowed(ctx, competition);
  if ((await getCompetition(ctx, id)).hasResults) {
    throw new Refusal('conflict', 'A competition with results can be finished, but not deleted');
  }
  await callOffArranged(ctx, competition);
  await ctx.db.deleteFrom('competitions').where('id', '=', id).execute();
  if (competition.period === 1)
    await ctx.db.deleteFrom('entryRequests').where('seriesId', '=', competition.seriesId).execute();
}
