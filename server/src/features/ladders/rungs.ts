import { MOVEMENT_DAYS } from '@league/contract';
import { DAY_MS, later } from '@league/rules';
import { sql, type NotNull } from 'kysely';
import { isInClub } from '../../db/expressions.ts';
import type { ClubScope } from '../../db/prepare.ts';
import { derive } from '../../db/slot.ts';
import { lastDayAway } from '../away/away.ts';
import { peopleIn } from '../members/people.ts';

/** The rungs of the club's ladders, as `e`, for a caller to narrow and order. A draft has none. */
export function clubRungs(scope: ClubScope) {
  const { db, club, now } = scope;
  const recently = derive(later, now, -MOVEMENT_DAYS * DAY_MS);
  return db
    .selectFrom('entrants as e')
    .select(['e.id', 'e.rung', 'e.points', 'e.played', 'e.won'])
    .select((row) => [
      peopleIn('e.memberIds').as('members'),
      lastDayAway(scope, row.ref('e.memberIds')).as('awayUntil'),
      sql<number>`case when e.moved_at > ${recently} then e.movement else 0 end`.as('movement'),
      row
        .selectFrom('openChallenges')
        .select('matchId')
        .whereRef('entrantId', '=', 'e.id')
        .where(sql<boolean>`(select status from competitions where id = e.competition_id) = 'live'`)
        .as('challengeId'),
    ])
    .where(isInClub('e', club.id))
    .where('e.rung', 'is not', null)
    .$narrowType<{ rung: NotNull }>();
}
