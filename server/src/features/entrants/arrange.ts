import { Refusal } from '@league/contract';
import { fillBoxes } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { recordSet } from '../../db/expressions.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { isCurrent, loadEntrants, type Placed } from './queries.ts';

/** Numbers a draft's seeds from 1 and fills its boxes in that order, after any `reorder`. */
export async function arrangeDraft(
  ctx: Context,
  competition: CompetitionRow,
  reorder = (seeded: Placed[]): Placed[] => seeded,
): Promise<void> {
  const current = (await loadEntrants(ctx, competition.id)).filter(isCurrent);
  const sizes = boxesOf(competition, current).map(({ length }) => length);
  await storeSeeding(ctx, competition.id, reorder(current), sizes);
}

/** Cuts a draft's seeding into boxes of these sizes. They hold until its box size is changed. */
export async function giveBoxes(
  ctx: Context,
  id: string,
  sizes: number[],
  seeded?: Placed[],
): Promise<void> {
  await ctx.db.updateTable('competitions').set({ boxesGiven: true }).where('id', '=', id).execute();
  await storeSeeding(ctx, id, seeded ?? (await loadEntrants(ctx, id)), sizes);
}

/** Nobody else changes box, so the sizes are the admin's own from now on. */
export async function moveInDraft(
  ctx: Context,
  draftId: string,
  { id }: Placed,
  box: number,
): Promise<void> {
  const seeded = (await loadEntrants(ctx, draftId))
    .map((entrant) => (entrant.id === id ? { ...entrant, box } : entrant))
    .sort((one, other) => one.box - other.box);
  const sizes = [...Map.groupBy(seeded, (entrant) => entrant.box).values()].map(
    ({ length }) => length,
  );
  await giveBoxes(ctx, draftId, sizes, seeded);
}

function boxesOf({ boxSize, boxesGiven }: CompetitionRow, entrants: Placed[]): Placed[][] {
  if (boxesGiven) return [...Map.groupBy(entrants, ({ box }) => box).values()];
  return boxSize ? fillBoxes(entrants, boxSize) : [entrants];
}

async function storeSeeding(
  ctx: Context,
  competitionId: string,
  seeded: Placed[],
  sizes: number[],
): Promise<void> {
  const boxes = sizes.flatMap((size, index) => Array<number>(size).fill(index + 1));
  const places = seeded.map(({ id }, index) => ({ id, seed: index + 1, box: boxes[index] }));

  await sql`
    update entrants e set seed = place.seed, box = place.box
    from ${recordSet(places)} as place (id uuid, seed integer, box integer)
    where e.id = place.id and (e.seed, e.box) != (place.seed, place.box)
  `.execute(ctx.db);
  await countEntrants(ctx, competitionId);
}

export function refuseIfStarted({ status }: CompetitionRow): void {
  if (status !== 'draft')
    throw new Refusal('conflict', 'Seeding is fixed once a competition has started');
}

export async function countEntrants({ db }: Context, competitionId: string): Promise<void> {
  await sql`
    update competitions c set (entrant_count, box_count) = (
      select count(*) filter (where not withdrawn), coalesce(max(box), 0)
      from entrants where competition_id = c.id
    )
    where c.id = ${competitionId}
  `.execute(db);
}
