import { replayLadder, totalsOf, type LadderPlace, type LadderStep } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { isCurrent, loadEntrants, type Placed } from '../entrants/queries.ts';
import { confirmedMatches, resultsOf, type ConfirmedMatch } from '../standings/confirmed.ts';
import { storeStandings } from '../standings/store.ts';
import { loadSteps, recordSteps, storePlaces } from './steps.ts';

/** Replays the whole ladder, after noting who has joined or left since its last step. It needs the lock. */
export async function rebuildLadder(ctx: Context, competition: CompetitionRow): Promise<void> {
  const entrants = await loadEntrants(ctx, competition.id);
  const replayed = replayLadder(await loadSteps(ctx, competition.id));

  const before = new Set(replayed.map(({ id }) => id));
  const current = new Set(entrants.filter(isCurrent).map(({ id }) => id));
  const leavers = [...before].filter((id) => !current.has(id));
  const newcomers = [...current].filter((id) => !before.has(id));
  const at = ctx.now.toISOString();
  const steps = [
    ...leavers.map((id): LadderStep => ({ kind: 'leave', id, at })),
    ...newcomers.map((id): LadderStep => ({ kind: 'join', id, at })),
  ];
  await recordSteps(ctx, competition.id, steps);
  await takeOffLadder(ctx, leavers);

  const places = replayLadder(steps, replayed);
  const matches = await confirmedMatches(ctx, competition.id).execute();
  await storeLadder(ctx, competition, { places, entrants, matches });
}

interface LadderPart {
  places: LadderPlace[];
  /** Those whose points are to be added up again, from `matches`. */
  entrants: Pick<Placed, 'id' | 'memberIds'>[];
  matches: ConfirmedMatch[];
}

export async function storeLadder(
  ctx: Context,
  competition: CompetitionRow,
  { places, entrants, matches }: LadderPart,
): Promise<void> {
  const rungs = new Map(places.map(({ id, rung }) => [id, rung]));
  const ids = entrants.map(({ id }) => id);
  const standings = totalsOf(competition, ids, resultsOf(entrants, matches)).map((totals) => ({
    ...totals,
    // Leavers have no rung, and rank below everyone who has.
    rank: rungs.get(totals.id) ?? places.length + 1,
    tieBreak: null,
  }));
  await storePlaces(ctx, places);
  await storeStandings(ctx, standings);
}

/** Frees their opponents too. A result already entered can still earn points, but moves nobody. */
async function takeOffLadder({ db }: Context, entrantIds: string[]): Promise<void> {
  await sql`
    with cancelled as (
      delete from open_challenges
      where match_id in (select match_id from open_challenges where entrant_id = any(${entrantIds}))
    )
    update entrants set rung = null where id = any(${entrantIds})
  `.execute(db);
}
