import { nameSide, nameSport, type MatchStatus } from '@league/contract';
import { describeGames, describeMargin } from '@league/rules';
import type { Expression, NotNull } from 'kysely';
import type { Context } from '../../context.ts';
import { COMPETITION_BRIEF } from '../matches/present.ts';
import { peopleIn } from '../members/people.ts';
import { sheetOf, type Sheet } from './sheet.ts';

const STATUSES: Partial<Record<MatchStatus, string>> = {
  confirmed: 'Confirmed',
  awaitingConfirmation: 'Awaiting confirmation',
  disputed: 'Disputed',
};

/**
 * The results of the matches `m`, in competitions `c`, that are `wanted`. Scores have an en dash:
 * with a hyphen, a spreadsheet would turn 3-1 into the third of January.
 */
export async function resultsSheet({ db }: Context, wanted: Expression<boolean>): Promise<Sheet> {
  const matches = await db
    .selectFrom('matches as m')
    .innerJoin('competitions as c', 'c.id', 'm.competitionId')
    .select(['m.box', 'm.status', 'm.result', 'c.startDate', COMPETITION_BRIEF])
    .select([peopleIn('m.sideA').as('sideA'), peopleIn('m.sideB').as('sideB')])
    .where(wanted)
    .where('m.result', 'is not', null)
    .$narrowType<{ result: NotNull }>()
    .orderBy('m.playedOn')
    .orderBy('m.updatedAt')
    .orderBy('m.id')
    .execute();
  return sheetOf('Results', matches, {
    Played: ({ result }) => new Date(result.playedOn),
    Competition: ({ competition }) => competition.name,
    Started: ({ startDate }) => new Date(startDate),
    Sport: ({ competition }) => nameSport(competition.sport),
    Box: ({ competition, box }) => (competition.type === 'box' && box > 0 ? box : null),
    Winner: ({ result, sideA, sideB }) => nameSide(result.winner === 'A' ? sideA : sideB),
    Loser: ({ result, sideA, sideB }) => nameSide(result.winner === 'A' ? sideB : sideA),
    Won: ({ competition, result }) =>
      result.winner ? describeMargin(competition, result) : 'Drawn',
    Score: ({ result }) => describeGames(result.games, result.winner ?? 'A'),
    Status: ({ status }) => STATUSES[status] ?? null,
  });
}
