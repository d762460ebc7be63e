import { BOX_SIZE, LOCKED_SETTINGS, nameSport, Refusal } from '@league/contract';
import type { Competition, CompetitionSettings } from '@league/contract';
import { usualScoring } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { arrangeDraft } from '../entrants/arrange.ts';
import { refuseTooMany } from '../entrants/limits.ts';
import { drawFixtures } from '../fixtures/draw.ts';
import { forgetLadder } from '../ladders/steps.ts';
import { lockCompetition } from './lock.ts';
import { getCompetition } from './queries.ts';
import type { CompetitionRow } from './tables.ts';

type StoredSettings = Pick<CompetitionRow, keyof CompetitionSettings>;

/** Changing one of these calls for new boxes and a new draw. */
const SHAPE_SETTINGS = ['type', 'format', 'boxSize'] as const;

export async function createCompetition(
  ctx: ClubContext,
  settings: CompetitionSettings,
): Promise<Competition> {
  refuseUnplayedSport(ctx, settings);
  const { id } = await ctx.db
    .insertInto('competitions')
    .values({ ...withDefaults(settings), clubId: ctx.club.id, createdAt: ctx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getCompetition(ctx, id);
}

export async function editCompetition(
  ctx: ClubContext,
  id: string,
  sent: CompetitionSettings,
): Promise<Competition> {
  await lockCompetition(ctx, ctx.club.id, id);
  const before = await getCompetition(ctx, id);
  const settings = withDefaults(sent);
  if (settings.sport !== before.sport) refuseUnplayedSport(ctx, settings);
  refuseUnworkableChange(before, settings);

  const startsAgain =
    !before.hasResults && SHAPE_SETTINGS.some((name) => settings[name] !== before[name]);
  const competition = await ctx.db
    .updateTable('competitions')
    .set({ ...settings, ...(startsAgain && { status: 'draft', finishedAt: null }) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (startsAgain) {
    await ctx.db.deleteFrom('matches').where('competitionId', '=', id).execute();
    await forgetLadder(ctx, id);
    await arrangeDraft(ctx, competition);
  } else if (competition.status === 'live') {
    await drawFixtures(ctx, competition);
  }
  return getCompetition(ctx, id);
}

export async function setCompetitionStatus(
  ctx: ClubContext,
  id: string,
  status: 'live' | 'finished',
): Promise<Competition> {
  const competition = await lockCompetition(ctx, ctx.club.id, id);
  if (competition.status === 'draft')
    throw new Refusal('conflict', "This competition hasn't started yet");
  const finishedAt = status === 'finished' ? (competition.finishedAt ?? ctx.now) : null;
  await ctx.db
    .updateTable('competitions')
    .set({ status, finishedAt })
    .where('id', '=', id)
    .execute();
  return getCompetition(ctx, id);
}

export async function deleteCompetition(ctx: ClubContext, id: string): Promise<void> {
  await lockCompetition(ctx, ctx.club.id, id);
  if ((await getCompetition(ctx, id)).hasResults) {
    throw new Refusal('conflict', 'A competition with results can be finished, but not deleted');
  }
  await ctx.db.deleteFrom('competitions').where('id', '=', id).execute();
}

function withDefaults(settings: CompetitionSettings): StoredSettings {
  return {
    ...settings,
    scoring: settings.scoring === 'standard' ? usualScoring(settings.sport) : settings.scoring,
    endDate: settings.endDate ?? null,
    boxSize: settings.type === 'box' ? (settings.boxSize ?? BOX_SIZE.usual) : null,
    returnLeg: settings.type === 'fixtures' && Boolean(settings.returnLeg),
  };
}

function refuseUnplayedSport({ club }: ClubContext, { sport }: CompetitionSettings): void {
  if (!club.sports.includes(sport)) {
    throw Refusal.ofField('sport', `${nameSport(sport)} isn't one of your club's sports`);
  }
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
