import { conductOf, Refusal } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext, Context } from '../../context.ts';
import { lockCompetition, refuseIfFinished } from '../competitions/lock.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { drawFixtures } from '../fixtures/draw.ts';
import { dropUnplayed } from '../fixtures/dropUnplayed.ts';
import { recomputeStandings } from '../standings/recompute.ts';
import { arrangeDraft, countEntrants, refuseIfStarted } from './arrange.ts';
import { closeBoxIfEmpty } from './closeBox.ts';
import type { Placed } from './queries.ts';

export async function seedEntrant(ctx: ClubContext, id: string, seed: number): Promise<void> {
  const { competition, entrant } = await lockEntrant(ctx, ctx.club.id, id);
  refuseIfStarted(competition);
  await arrangeDraft(ctx, competition, (seeded) =>
    seeded.filter((other) => other.id !== id).toSpliced(seed - 1, 0, entrant),
  );
}

/** Someone who has played stays in the table, marked as withdrawn. Anyone else just goes. */
export async function withdrawEntrant(ctx: Context, clubId: string, id: string): Promise<void> {
  const { db } = ctx;
  const { competition, entrant } = await lockEntrant(ctx, clubId, id);
  const isTheirs = sql<boolean>`competition_id = ${competition.id} and players && ${entrant.memberIds}`;

  const { isDrawnAhead } = conductOf(competition);
  if (isDrawnAhead) await dropUnplayed(ctx, competition, isTheirs);
  const played = await db
    .selectFrom('matches')
    .select('id')
    .where(isTheirs)
    .$if(isDrawnAhead, (theirs) => theirs.where('result', 'is not', null))
    .limit(1)
    .executeTakeFirst();
  if (played)
    await db.updateTable('entrants').set({ withdrawn: true }).where('id', '=', id).execute();
  else await db.deleteFrom('entrants').where('id', '=', id).execute();

  if (competition.status === 'draft') return arrangeDraft(ctx, competition);
  await drawFixtures(ctx, competition, [entrant.box]);
  await recomputeStandings(ctx, competition, [entrant.box]);
  await closeBoxIfEmpty(ctx, competition.id, entrant.box);
  await countEntrants(ctx, competition.id);
}

export async function lockEntrant(
  ctx: Context,
  clubId: string,
  id: string,
): Promise<{ competition: CompetitionRow; entrant: Placed }> {
  const competition = await lockCompetition(
    ctx,
    clubId,
    sql`(select competition_id from entrants where id = ${id})`,
  );
  refuseIfFinished(competition);
  const entrant = await ctx.db
    .selectFrom('entrants')
    .selectAll()
    .where('id', '=', id)
    .where('withdrawn', 'is', false)
    .executeTakeFirstOrThrow(Refusal.notFound);
  return { competition, entrant };
}
