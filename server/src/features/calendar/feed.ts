import { nameSide, nameSport } from '@league/contract';
import { DAY_MS, HOUR_MS, later } from '@league/rules';
import ical from 'ical-generator';
import { sql, type NotNull } from 'kysely';
import type { Context } from '../../context.ts';
import { found, prepare } from '../../db/prepare.ts';
import { derive, type Slot } from '../../db/slot.ts';
import { ITS_COMPETITION } from '../matches/present.ts';
import { peopleIn } from '../members/people.ts';

const KEPT_FOR_MS = 365 * DAY_MS;
const MOST_EVENTS = 500;
const MATCH_LENGTH_MS = HOUR_MS;
const REFRESH_SECONDS = 60 * 60;

/** A cancelled match is left out, which is what takes it off a subscribed calendar. */
export async function writeFeed(ctx: Context, token: string): Promise<string> {
  const { userId } = found(await selectOwner(ctx, token));
  const events = (await selectArrangedMatches(ctx, userId)).map((match) => {
    const start = new Date(match.scheduledAt);
    return {
      id: match.id,
      sequence: match.timesAgreed,
      stamp: ctx.now,
      start,
      end: new Date(later(start, MATCH_LENGTH_MS)),
      summary: `${nameSport(match.sport)}: ${nameSide(match.sideA)} v ${nameSide(match.sideB)}`,
      description: match.competitionName,
      location: match.clubName,
    };
  });
  return ical({
    name: 'Racket League matches',
    prodId: { company: 'Racket League', product: 'Matches' },
    ttl: REFRESH_SECONDS,
    events,
  }).toString();
}

const selectOwner = prepare(({ db }, token: Slot<string>) =>
  db.selectFrom('calendarFeeds').select('userId').where('token', '=', token),
);

const selectArrangedMatches = prepare(({ db, now }, userId: Slot<string>) =>
  db
    .selectFrom('memberships as me')
    .innerJoin('matches as m', (join) => join.on(sql<boolean>`m.players @> array[me.id]`))
    .crossJoinLateral(ITS_COMPETITION)
    .select(['m.id', 'm.scheduledAt', 'm.timesAgreed', 'c.sport'])
    .select([
      'c.name as competitionName',
      sql<string>`(select name from clubs where id = me.club_id)`.as('clubName'),
    ])
    .select([peopleIn('m.sideA').as('sideA'), peopleIn('m.sideB').as('sideB')])
    .where('me.userId', '=', userId)
    .where('me.status', '=', 'active')
    .where('m.scheduledAt', '>', derive(later, now, -KEPT_FOR_MS))
    .where(sql<boolean>`(m.result is not null or c.status = 'live')`)
    .orderBy('m.scheduledAt', 'desc')
    .limit(sql.lit(MOST_EVENTS))
    .$narrowType<{ scheduledAt: NotNull }>(),
);
