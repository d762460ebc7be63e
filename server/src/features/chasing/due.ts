import { NEAR_DEADLINE_DAYS, type Club, type ReminderKind } from '@league/contract';
import { addDays, DAY_MS, dayIn, HOUR_MS, later } from '@league/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import { isNobodyAway, isOutstanding } from './outstanding.ts';
import type { Reminder } from './tables.ts';

interface Rule {
  /** Of match `m`, in competition `c`, for the player in `seat`. */
  isDue: RawBuilder<boolean>;
  /** Without one, the reminder goes once for the match. */
  occasion?: RawBuilder<string>;
}

/** Being away stops no clock, so someone who is away still hears of what waits for their answer. */
function rulesAt(now: Date, timeZone: string): Record<ReminderKind, Rule> {
  const today = dayIn(timeZone, now);
  const hasTheirProposal = sql`(m.proposal ->> 'by')::uuid = any(seat.opponents)`;
  return {
    confirmation: {
      isDue: sql`(m.result ->> 'enteredBy')::uuid = any(seat.opponents)
        and m.auto_confirm_at between ${now} and ${later(now, DAY_MS)}`,
      occasion: sql`m.result ->> 'entryId'`,
    },
    proposal: {
      isDue: sql`c.status = 'live' and ${hasTheirProposal}
        and (m.proposal ->> 'at')::timestamptz <= ${later(now, -3 * HOUR_MS)}
        and (m.proposal -> 'times' ->> -1)::timestamptz > ${now}`,
      occasion: sql`m.proposal ->> 'at'`,
    },
    challenge: {
      isDue: sql`${isOutstanding(now)} and m.is_challenge and seat.opponents = m.side_a
        and (m.proposal is null or ${hasTheirProposal}) and m.times_agreed = 0
        and m.updated_at <= ${later(now, -3 * DAY_MS)} and m.due_on >= ${today}`,
    },
    // Not on its first day: nobody is late for a match that they have only just been given.
    unplayed: {
      isDue: sql`${isOutstanding(now)} and ${isNobodyAway(today)} and c.start_date < ${today} and m.updated_at <= ${later(now, -DAY_MS)}
        and m.due_on between ${today} and ${addDays(today, NEAR_DEADLINE_DAYS)}`,
    },
  };
}

const SEATS = sql<{ memberId: string; opponents: string[] }>`(
  select unnest(m.side_a) as member_id, m.side_b as opponents
  union all select unnest(m.side_b), m.side_a
)`.as('seat');

/** A club's reminders, as `due`, that are wanted by their `player` and have not been sent. */
export function dueReminders({ db, now }: Context, club: Pick<Club, 'id' | 'timeZone'>) {
  const kinds = Object.entries(rulesAt(now, club.timeZone)).map(
    ([kind, { isDue, occasion = sql.lit('') }]) =>
      sql`select ${sql.lit(kind)} as kind, ${occasion} as occasion where ${isDue}`,
  );
  const due = sql<Pick<Reminder, 'kind' | 'occasion'>>`(${sql.join(kinds, sql` union all `)})`;

  return db
    .selectFrom('matches as m')
    .innerJoin('competitions as c', 'c.id', 'm.competitionId')
    .crossJoinLateral(SEATS)
    .crossJoinLateral(due.as('due'))
    .innerJoin('memberships as player', 'player.id', 'seat.memberId')
    .where('m.clubId', '=', club.id)
    .where('m.confirmedAt', 'is', null)
    .where('player.status', '=', 'active')
    .where('player.userId', 'is not', null)
    .where(
      sql<boolean>`not exists (
        select from muted_reminders where user_id = player.user_id and kind = due.kind
      ) and not exists (
        select from reminders
        where (match_id, member_id, kind, occasion) = (m.id, player.id, due.kind, due.occasion)
      )`,
    );
}
