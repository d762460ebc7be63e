import type { MatchResult } from '@league/contract';
import { standings, type Standing } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf, recordSet } from '../../db/expressions.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { loadEntrants, type Placed } from '../entrants/queries.ts';

interface ConfirmedMatch {
  box: number;
  sideA: string[];
  sideB: string[];
  result: MatchResult;
}

/** Works the tables of `boxes`, or of all, out afresh from confirmed matches. It needs the lock. */
export async function recomputeStandings(
  ctx: Context,
  competition: CompetitionRow,
  boxes?: readonly number[],
): Promise<void> {
  const entrants = Map.groupBy(await loadEntrants(ctx, competition.id, boxes), ({ box }) => box);
  const matches = Map.groupBy(await loadConfirmed(ctx, competition.id, boxes), ({ box }) => box);
  await store(
    ctx,
    [...entrants].flatMap(([box, inBox]) => tableOf(competition, inBox, matches.get(box) ?? [])),
  );
}

function tableOf(
  competition: CompetitionRow,
  entrants: Placed[],
  matches: ConfirmedMatch[],
): Standing[] {
  // One member stands for a fixed pair, so that the pair is counted once.
  const entrantOf = new Map(entrants.map(({ id, memberIds }) => [memberIds[0], id]));
  const entrantsOn = (side: string[]): string[] => side.flatMap((id) => entrantOf.get(id) ?? []);
  const results = matches.map(({ sideA, sideB, result }) => ({
    ...result,
    sideA: entrantsOn(sideA),
    sideB: entrantsOn(sideB),
  }));
  return standings(competition, [...entrantOf.values()], results);
}

function loadConfirmed(
  { db }: Context,
  competitionId: string,
  boxes?: readonly number[],
): Promise<ConfirmedMatch[]> {
  const confirmed = db
    .selectFrom('matches')
    .select(['box', 'sideA', 'sideB', 'result'])
    .where('competitionId', '=', competitionId)
    .where('confirmedAt', 'is not', null)
    .$narrowType<{ result: MatchResult }>();
  return (boxes ? confirmed.where('box', '=', anyOf(boxes)) : confirmed).execute();
}

async function store({ db }: Context, rows: Standing[]): Promise<void> {
  await sql`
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
  `.execute(db);
}
