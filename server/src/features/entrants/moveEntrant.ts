import { BOX_SIZE, Refusal, type api, type Body } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext, Context } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { drawFixtures } from '../fixtures/draw.ts';
import { recomputeStandings } from '../standings/recompute.ts';
import { countEntrants, moveInDraft } from './arrange.ts';
import { closeBoxIfEmpty } from './closeBox.ts';
import { lockEntrant } from './commands.ts';
import { isCurrent, loadEntrants, type Placed } from './queries.ts';

type Move = Body<typeof api.moveEntrant>;

/** Matches played in the old box stay there, and still count for the opponents. */
export async function moveEntrant(ctx: ClubContext, id: string, move: Move): Promise<void> {
  const { box } = move;
  const { competition, entrant } = await lockEntrant(ctx, ctx.club.id, id);
  if (box === entrant.box) return;
  const others = await loadEntrants(ctx, competition.id, [box]);
  refuseImpossibleMove(competition, move, others);
  if (competition.status === 'draft') return moveInDraft(ctx, competition.id, entrant, box);

  await ctx.db.updateTable('entrants').set({ box }).where('id', '=', id).execute();
  await bringMatchesBetween(ctx, competition, box, [entrant, ...others]);
  await drawFixtures(ctx, competition, [entrant.box, box]);
  await recomputeStandings(ctx, competition, [entrant.box, box]);
  await closeBoxIfEmpty(ctx, competition.id, entrant.box);
  await countEntrants(ctx, competition.id);
}

function refuseImpossibleMove(
  { type, boxCount }: CompetitionRow,
  { box, boxCount: boxCountSeen = boxCount }: Move,
  others: Placed[],
): void {
  if (boxCountSeen !== boxCount) {
    throw new Refusal('conflict', 'The boxes have just changed. Check them again');
  }
  if (type !== 'box' || box > boxCount + 1) throw Refusal.ofField('box', 'There is no such box');
  if (others.filter(isCurrent).length >= BOX_SIZE.max) {
    throw Refusal.ofField('box', `A box holds ${BOX_SIZE.max} at most`);
  }
}

/** Two who met in another box bring that result with them, and don't play again. */
async function bringMatchesBetween(
  { db }: Context,
  { id, format }: CompetitionRow,
  box: number,
  entrants: Placed[],
): Promise<void> {
  // Rotating partners may have played together in this box too, and would be counted twice.
  if (format === 'doublesRotating') return;
  await db
    .updateTable('matches')
    .set({ box })
    .where('competitionId', '=', id)
    .where('box', '!=', box)
    .where('result', 'is not', null)
    .where(sql<boolean>`players <@ ${entrants.flatMap(({ memberIds }) => memberIds)}`)
    .execute();
}
