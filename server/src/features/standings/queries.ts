import { LIMITS, type GridMatch, type Table } from '@league/contract';
import { summarise } from '@league/rules';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { prepareInClub } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { isVisibleTo } from '../competitions/queries.ts';
import { boxInView } from '../entrants/queries.ts';
import { COMPETITION_BRIEF } from '../matches/present.ts';
import { peopleIn } from '../members/people.ts';

/** Only a challenge ladder can have more in one table than a draw takes. */
const FITS_ONE_REPLY = sql<boolean>`(
  c.type != 'ladder' or c.format = 'doublesRotating' or e.rank <= ${sql.lit(LIMITS.entrantsInOneDraw)}
)`;

const selectTable = prepareInClub(
  (scope, competitionId: Slot<string>, box: Slot<number | undefined>) =>
    scope.db
      .selectFrom('entrants as e')
      .innerJoin('competitions as c', 'c.id', 'e.competitionId')
      .select(['e.id', 'e.box', 'e.withdrawn', 'e.rank', 'e.tieBreak', 'e.points'])
      .select(['e.played', 'e.won', 'e.lost', 'e.gamesFor', 'e.gamesAgainst'])
      .select(peopleIn('e.memberIds').as('members'))
      .where(isVisibleTo(scope))
      .where('e.competitionId', '=', competitionId)
      .where('e.box', '=', boxInView(scope, competitionId, box))
      .where(FITS_ONE_REPLY)
      .orderBy('e.rank')
      .orderBy('e.seed'),
);

export async function getTable(
  ctx: ClubContext,
  competitionId: string,
  box: number | undefined,
): Promise<Table> {
  const rows = await selectTable(ctx, competitionId, box);
  return { box: rows[0]?.box ?? box ?? 1, rows };
}

const selectGrid = prepareInClub(
  (scope, competitionId: Slot<string>, box: Slot<number | undefined>) =>
    scope.db
      .selectFrom('matches as m')
      .innerJoin('competitions as c', 'c.id', 'm.competitionId')
      .select(['m.id', 'm.sideA', 'm.sideB', 'm.status', 'm.result', COMPETITION_BRIEF])
      .where(isVisibleTo(scope))
      .where('c.type', '=', 'box')
      .where('m.competitionId', '=', competitionId)
      .where('m.box', '=', boxInView(scope, competitionId, box)),
);

export async function getGrid(
  ctx: ClubContext,
  competitionId: string,
  box: number | undefined,
): Promise<{ matches: GridMatch[] }> {
  const rows = await selectGrid(ctx, competitionId, box);
  const matches = rows.map(({ result, competition, ...match }) => ({
    ...match,
    confirmed:
      result && match.status === 'confirmed'
        ? {
            outcome: result.outcome,
            winner: result.winner,
            won: summarise(competition, result).won,
          }
        : null,
  }));
  return { matches };
}
