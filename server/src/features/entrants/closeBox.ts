import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { NO_BOX } from '../matches/playable.ts';
import { loadEntrants } from './queries.ts';

/** If nobody is left in `box`, those below it move up, so that boxes stay numbered from 1. */
export async function closeBoxIfEmpty(
  ctx: Context,
  competitionId: string,
  box: number,
): Promise<void> {
  if ((await loadEntrants(ctx, competitionId, [box])).length > 0) return;
  await sql`
    with moved_up as (
      update entrants set box = box - 1 where competition_id = ${competitionId} and box > ${box}
    )
    update matches set box = case when box = ${box} then ${NO_BOX} else box - 1 end
    where competition_id = ${competitionId} and box >= ${box}
  `.execute(ctx.db);
}
