import type { LadderPlace, LadderStep } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { recordSet } from '../../db/expressions.ts';

export async function loadSteps({ db }: Context, competitionId: string): Promise<LadderStep[]> {
  const { rows } = await sql<LadderStep>`
    select s.kind, s.entrant_id as id, s.rung, s.opponent_id, s.at,
      m.status = 'confirmed' and m.result ->> 'winner' = 'A' as is_won
    from ladder_steps s left join matches m on m.id = s.match_id
    where s.competition_id = ${competitionId}
    order by s.position
  `.execute(db);
  return rows;
}

export async function recordSteps(
  { db }: Context,
  competitionId: string,
  steps: readonly (LadderStep & { matchId?: string })[],
): Promise<void> {
  await sql`
    insert into ladder_steps (competition_id, kind, entrant_id, rung, opponent_id, match_id, at)
    select ${competitionId}, kind, id, rung, "opponentId", "matchId", at
    from rows from (
      ${recordSet(steps)}
        as (kind text, id uuid, rung integer, "opponentId" uuid, "matchId" uuid, at timestamptz)
    ) with ordinality
    order by ordinality
  `.execute(db);
}

export async function storePlaces({ db }: Context, places: readonly LadderPlace[]): Promise<void> {
  await sql`
    update entrants e set (rung, rank, movement, moved_at) = (p.rung, p.rung, p.movement, p."movedAt")
    from ${recordSet(places)} as p (id uuid, rung integer, movement integer, "movedAt" timestamptz)
    where e.id = p.id
      and (e.rung, e.movement, e.moved_at) is distinct from (p.rung, p.movement, p."movedAt")
  `.execute(db);
}

/** For a competition that goes back to being a draft. */
export async function forgetLadder({ db }: Context, competitionId: string): Promise<void> {
  await db.deleteFrom('ladderSteps').where('competitionId', '=', competitionId).execute();
  await db
    .updateTable('entrants')
    .set({ rung: null })
    .where('competitionId', '=', competitionId)
    .where('rung', 'is not', null)
    .execute();
}
