import { nameSide, nameSport, Refusal } from '@league/contract';
import { DAY_MS, HOUR_MS, later } from '@league/rules';
import ical from 'ical-generator';
import { sql, type NotNull } from 'kysely';
import type { Context } from '../../context.ts';
import { peopleIn } from '../members/people.ts';

const KEPT_FOR_MS = 365 * DAY_MS;
const MOST_EVENTS = 500;
const MATCH_LENGTH_MS = HOUR_MS;
const REFRESH_SECONDS = 60 * 60;

/** A cancelled match is left out, which is what takes it off a subscribed calendar. */
export async function writeFeed(ctx: Context, token: string): Promise<string> {
  const { userId } = await ctx.db
    .selectFrom('calendarFeeds')
    .select('userId')
    .where('token', '=', token)
    .executeTakeFirstOrThrow(Refusal.notFound);

  const events = (await arrangedMatchesOf(ctx, userId).execute()).map((match) => {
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

function arrangedMatchesOf({ db, now }: Context, userId: string) {
  return db
    .selectFrom('memberships as me')
    .innerJoin('clubs', 'clubs.id', 'me.clubId')
    .innerJoin('matches as m', (join) => join.on(sql<boolean>`m.players @> array[me.id]`))
    .innerJoin('competitions as c', 'c.id', 'm.competitionId')
    .select(['m.id', 'm.scheduledAt', 'm.timesAgreed', 'c.sport'])
    .select(['c.name as competitionName', 'clubs.name as clubName'])
    .select([peopleIn('m.sideA').as('sideA'), peopleIn('m.sideB').as('sideB')])
    .where('me.userId', '=', userId)
    .where('me.status', '=', 'active')
    .where('m.scheduledAt', '>', later(now, -KEPT_FOR_MS))
    .where(sql<boolean>`(m.result is not null or c.status = 'live')`)
    .orderBy('m.scheduledAt', 'desc')
    .limit(sql.lit(MOST_EVENTS))
    .$narrowType<{ scheduledAt: NotNull }>();
}
