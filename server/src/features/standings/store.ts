import type { Standing } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { recordSet } from '../../db/expressions.ts';
import { prepare } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';

const updateChanged = prepare(
  (_, rows: Slot<Standing[]>) =>
    sql`
    update entrants e
    set (rank, tie_break, points, played, won, lost, games_for, games_against)
      = (s.rank, s."tieBreak", s.points, s.played, s.won, s.lost, s."gamesFor", s."gamesAgainst")
    from ${recordSet(rows)} as s (
      id uuid, rank integer, "tieBreak" text, points integer, played integer,
      won integer, lost integer, "gamesFor" integer, "gamesAgainst" integer
    )
    where e.id = s.id
      and (e.rank, e.tie_break, e.points, e.played, e.won, e.games_for, e.games_against)
        is distinct from (s.rank, s."tieBreak", s.points, s.played, s.won, s."gamesFor", s."gamesAgainst")
  `,
);

export async function storeStandings(ctx: Context, rows: Standing[]): Promise<void> {
  await updateChanged(ctx, rows);
}
