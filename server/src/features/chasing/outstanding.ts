import { HOUR_MS, later } from '@league/rules';
import { sql, type RawBuilder } from 'kysely';

const TIME_TO_PLAY_MS = 3 * HOUR_MS;

/** Whether match `m`, of competition `c`, is still to be played and has no time that still holds. */
export function isOutstanding(now: Date): RawBuilder<boolean> {
  return sql`(
    c.status = 'live'
    and (m.status = 'scheduled' or (m.status = 'void' and not m.is_challenge))
    and (m.scheduled_at is null or m.scheduled_at < ${later(now, -TIME_TO_PLAY_MS)})
  )`;
}
