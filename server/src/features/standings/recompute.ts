import { isChallengeLadder } from '@league/contract';
import { nightStandings, standings } from '@league/rules';
import type { Context } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { loadEntrants } from '../entrants/queries.ts';
import { rebuildLadder } from '../ladders/rebuildLadder.ts';
import { isNightCompetition } from '../nights/tables.ts';
import { loadConfirmed, resultsOf } from './confirmed.ts';
import { storeStandings } from './store.ts';

/** Works the tables of `boxes`, or of all, out afresh from confirmed matches. It needs the lock. */
export async function recomputeStandings(
  ctx: Context,
  competition: CompetitionRow,
  boxes?: readonly number[],
): Promise<void> {
  if (isChallengeLadder(competition)) return rebuildLadder(ctx, competition);
  const entrants = Map.groupBy(await loadEntrants(ctx, competition.id, boxes), ({ box }) => box);
  const confirmed = await loadConfirmed(ctx, competition.id, boxes);
  const matches = Map.groupBy(confirmed, ({ box }) => box);

  const rows = [...entrants].flatMap(([box, inBox]) => {
    const ids = inBox.map(({ id }) => id);
    const results = resultsOf(inBox, matches.get(box) ?? []);
    return isNightCompetition(competition)
      ? nightStandings(competition, ids, results)
      : standings(competition, ids, results);
  });
  await storeStandings(ctx, rows);
}
