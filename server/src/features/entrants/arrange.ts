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
  const seeded = reorder((await loadEntrants(ctx, competition.id)).filter(isCurrent));
  const boxes = competition.boxSize ? fillBoxes(seeded, competition.boxSize) : [seeded];
  const places = boxes
    .flatMap((entrants, index) => entrants.map(({ id }) => ({ id, box: index + 1 })))
    .map((place, index) => ({ ...place, seed: index + 1 }));

  await sql`
    update entrants e set seed = place.seed, box = place.box
    from ${recordSet(places)} as place (id uuid, seed integer, box integer)
    where e.id = place.id and (e.seed, e.box) != (place.seed, place.box)
  `.execute(ctx.db);
  await countEntrants(ctx, competition.id);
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
