import type { Departure } from '@league/contract';
import { sql } from 'kysely';

/** What leaving would take for the membership aliased `m`. Only an account can take a club over. */
export const DEPARTURE = sql<Departure>`case
  when m.role != 'admin' or exists (
    select from memberships other
    where other.club_id = m.club_id and other.id != m.id and other.role = 'admin'
  ) then 'leave'
  when exists (
    select from memberships other
    where other.club_id = m.club_id and other.status = 'active' and other.user_id != m.user_id
  ) then 'handOver'
  else 'close'
end`.as('departure');
