import type { Match, Person } from '@league/contract';
import type { Context } from '../../context.ts';
import { peopleIn } from '../members/people.ts';
import { LATEST_ROUND, restingIn } from '../nights/queries.ts';
import type { Wall } from './findWall.ts';

export interface WallRound {
  number: number;
  /** In the order of their courts. */
  matches: Pick<Match, 'sideA' | 'sideB' | 'result'>[];
  resting: Person[];
}

export async function loadLatestRound({ db }: Context, wall: Wall): Promise<WallRound> {
  const round = await db
    .selectFrom('competitions as c')
    .select([LATEST_ROUND.as('number'), restingIn(LATEST_ROUND).as('resting')])
    .where('c.clubId', '=', wall.club.id)
    .where('c.id', '=', wall.competition.id)
    .executeTakeFirstOrThrow();
  const matches = await db
    .selectFrom('matches as m')
    .select(['m.result', peopleIn('m.sideA').as('sideA'), peopleIn('m.sideB').as('sideB')])
    .where('m.competitionId', '=', wall.competition.id)
    .where('m.round', '=', round.number)
    .orderBy('m.courtNumber')
    .execute();
  return { ...round, matches };
}
