import { isNight, nameSide, nameSport } from '@league/contract';
import type { Expression } from 'kysely';
import type { Context } from '../../context.ts';
import { peopleIn } from '../members/people.ts';
import { sheetOf, type Sheet } from './sheet.ts';

/** The table rows of the entrants `e`, in competitions `c`, that are `wanted`. The newest come first. */
export async function tablesSheet({ db }: Context, wanted: Expression<boolean>): Promise<Sheet> {
  const entrants = await db
    .selectFrom('entrants as e')
    .innerJoin('competitions as c', 'c.id', 'e.competitionId')
    .select(['c.name', 'c.sport', 'c.type', 'c.startDate', 'e.box', 'e.rank', 'e.withdrawn'])
    .select(['e.played', 'e.won', 'e.lost', 'e.gamesFor', 'e.gamesAgainst', 'e.points'])
    .select(peopleIn('e.memberIds').as('members'))
    .where(wanted)
    .where('c.status', '!=', 'draft')
    .orderBy('c.startDate', 'desc')
    .orderBy('c.name')
    .orderBy('c.id')
    .orderBy('e.box')
    .orderBy('e.rank')
    .orderBy('e.seed')
    .execute();
  return sheetOf('Tables', entrants, {
    Competition: ({ name }) => name,
    Started: ({ startDate }) => new Date(startDate),
    Sport: ({ sport }) => nameSport(sport),
    Box: ({ type, box }) => (type === 'box' ? box : null),
    Position: ({ rank }) => rank,
    Name: ({ members }) => nameSide(members),
    Played: ({ played }) => played,
    Won: ({ won }) => won,
    Lost: ({ lost }) => lost,
    'Games for': ({ gamesFor }) => gamesFor,
    'Games against': ({ gamesAgainst }) => gamesAgainst,
    Points: ({ points }) => points,
    Withdrawn: ({ withdrawn }) => (withdrawn ? 'Yes' : null),
    'Points a match': (row) =>
      isNight(row) && row.played > 0 ? Number((row.points / row.played).toFixed(1)) : null,
  });
}
