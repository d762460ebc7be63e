import { isDeepStrictEqual } from 'node:util';
import { LOCKED_SETTINGS, Refusal } from '@league/contract';
import type { Competition, CompetitionSettings } from '@league/contract';
import type { ClubContext, Context } from '../../context.ts';
import { callOffArranged } from '../arranging/callOff.ts';
import { arrangeDraft } from '../entrants/arrange.ts';
import { refuseTooMany } from '../entrants/limits.ts';
import { drawFixtures } from '../fixtures/draw.ts';
import { forgetLadder } from '../ladders/steps.ts';
import { refuseIfNight } from '../nights/lock.ts';
import { refuseIfFollowed } from '../periods/series.ts';
import { recomputeStandings } from '../standings/recompute.ts';
import { lockCompetition } from './lock.ts';
import { getCompetition } from './queries.ts';
import { refuseUnplayedSport, withDefaults, type StoredSettings } from './settings.ts';
import type { CompetitionRow } from './tables.ts';

export async function editCompetition(
  ctx: ClubContext,
  id: string,
  sent: CompetitionSettings,
): Promise<Competition> {
  const stored = await lockCompetition(ctx, ctx.club.id, id);
  refuseIfNight(stored);
  const before = await getCompetition(ctx, id);
  const settings = withDefaults(sent);
  const changes = (...names: (keyof StoredSettings)[]): boolean =>
    names.some((name) => !isDeepStrictEqual(settings[name], before[name]));

  if (changes('sport')) refuseUnplayedSport(ctx, settings);
  refuseUnworkableChange(before, settings);
  if (changes('returnLeg')) await refuseIfReturnLegBegun(ctx, id);

  const startsAgain = !before.hasResults && changes('type', 'format', 'boxSize');
  if (startsAgain) await refuseIfFollowed(ctx, stored);
  const competition = await ctx.db
    .updateTable('competitions')
    .set({ ...settings, ...(startsAgain && { status: 'draft', finishedAt: null, cycleCount: 1 }) })
    .$if(changes('type', 'boxSize'), (update) => update.set({ boxesGiven: false }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (startsAgain) {
    await returnToDraft(ctx, competition);
  } else if (competition.status !== 'draft' && changes('startDate', 'endDate', 'returnLeg')) {
    if (changes('startDate', 'endDate')) await forgetRoundDates(ctx, id);
    await drawFixtures(ctx, competition);
  }
  if (before.hasResults && changes('pointsTable')) await recomputeStandings(ctx, competition);
  return getCompetition(ctx, id);
}

async function returnToDraft(ctx: Context, competition: CompetitionRow): Promise<void> {
  const { id } = competition;
  await callOffArranged(ctx, competition);
  await ctx.db.deleteFrom('matches').where('competitionId', '=', id).execute();
  await forgetLadder(ctx, id);
  await ctx.db
    .deleteFrom('entrants')
    .where('competitionId', '=', id)
    .where('withdrawn', 'is', true)
    .execute();
  await arrangeDraft(ctx, competition);
}

async function forgetRoundDates({ db }: Context, competitionId: string): Promise<void> {
  await db
    .updateTable('matches')
    .set({ dueOn: null })
    .where('competitionId', '=', competitionId)
    .where('isChallenge', 'is', false)
    .execute();
}

function refuseUnworkableChange(before: Competition, after: StoredSettings): void {
  const locked = before.hasResults && LOCKED_SETTINGS.find((name) => after[name] !== before[name]);
  if (locked) throw Refusal.ofField(locked, "This can't change once a result has been entered");

  const changesPairing = (before.format === 'doublesFixed') !== (after.format === 'doublesFixed');
  if (changesPairing && before.entrantCount > 0) {
    throw Refusal.ofField('format', 'Remove the players before changing to or from fixed pairs');
  }
  refuseTooMany(after, before.entrantCount, 'type');
}

async function refuseIfReturnLegBegun({ db }: Context, competitionId: string): Promise<void> {
  const played = await db
    .selectFrom('matches')
    .select('id')
    .where('competitionId', '=', competitionId)
    .where('cycle', '=', 2)
    .where('result', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (played) throw Refusal.ofField('returnLeg', 'The return leg has results, so it has to stay');
}
