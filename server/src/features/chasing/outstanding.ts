import { HOUR_MS, later, type Day } from '@league/rules';
import { sql, type RawBuilder } from 'kysely';
import { IS_PLAYABLE } from '../matches/playable.ts';

const TIME_TO_PLAY_MS = 3 * HOUR_MS;

/** Whether match `m`, of competition `c`, is still to be played and has no time that still holds. */
export function isOutstanding(now: Date): RawBuilder<boolean> {
  return sql`(
    c.status = 'live'
    and ${IS_PLAYABLE}
    and (m.scheduled_at is null or m.scheduled_at < ${later(now, -TIME_TO_PLAY_MS)})
  )`;
}

/** Nobody is chased for match `m` while one of its players is away. */
export function isNobodyAway(today: Day): RawBuilder<boolean> {
  return sql`not exists (select from memberships where id = any(m.players) and away_until >= ${today})`;
}
