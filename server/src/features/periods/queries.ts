import { LIMITS, type api, type PastPeriod, type PeriodTask, type Reply } from '@league/contract';
import { dayIn } from '@league/rules';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage } from '../../db/page.ts';
import type { ClubScope } from '../../db/prepare.ts';
import { derive, type Slot } from '../../db/slot.ts';
import { IS_PLAYABLE } from '../matches/playable.ts';
import { peopleIn } from '../members/people.ts';

/** Of the entrant aliased `e`. In a box where nothing was played, all are first and none won. */
const WON_BOX = sql<boolean>`e.rank = 1 and e.points > 0`;

export const listPastPeriods = preparePage(({ db, club }, competitionId: Slot<string>) => {
  const champions = sql<PastPeriod['champions']>`to_json(array(
    select ${peopleIn('e.memberIds')} from entrants e
    where e.competition_id = c.id and e.box = 1 and ${WON_BOX}
    order by e.seed
  ))`;
  return db
    .selectFrom('competitions as c')
    .select(['c.id', 'c.period', 'c.startDate', 'c.endDate', champions.as('champions')])
    .where('c.clubId', '=', club.id)
    .where(
      'c.seriesId',
      '=',
      sql<string>`(select series_id from competitions where id = ${competitionId})`,
    )
    .where('c.status', '=', 'finished')
    .orderBy('c.period', 'desc');
});

export const listBoxWinners = preparePage(({ db, club }, competitionId: Slot<string>) =>
  db
    .selectFrom('entrants as e')
    .innerJoin('competitions as c', 'c.id', 'e.competitionId')
    .select(['e.id', 'e.box', 'e.points', peopleIn('e.memberIds').as('members')])
    .where('c.clubId', '=', club.id)
    .where('c.status', '=', 'finished')
    .where('e.competitionId', '=', competitionId)
    .where(WON_BOX)
    .orderBy('e.box')
    .orderBy('e.seed'),
);

export function getLooseEnds(
  { db, club }: ClubContext,
  competitionId: string,
): Promise<Reply<typeof api.getLooseEnds>> {
  return db
    .selectFrom('matches as m')
    .select([
      sql<number>`count(*) filter (where ${IS_PLAYABLE})`.as('unplayed'),
      sql<number>`count(result)`.as('unconfirmed'),
    ])
    .where('clubId', '=', club.id)
    .where('competitionId', '=', competitionId)
    .where('confirmedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Periods that have ended and won't roll over, and proposed ones that have yet to start. */
export function periodTasks({ club, now }: ClubScope): RawBuilder<PeriodTask[]> {
  return sql`to_json(array(
    select json_build_object(
      'id', id, 'name', name, 'step', case status when 'draft' then 'start' else 'close' end
    )
    from competitions
    where club_id = ${club.id} and type = 'box' and (
      (status = 'draft' and period > 1)
      or (status = 'live' and not rolls_over and end_date < ${derive(dayIn, club.timeZone, now)})
    )
    order by name, id
    limit ${sql.lit(LIMITS.pageSize)}
  ))`;
}
