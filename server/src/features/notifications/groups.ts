import { DAY_MS, later, type Sport } from '@league/rules';
import { sql, type RawBuilder } from 'kysely';
import { derive, type Given } from '../../db/slot.ts';

/** `club-{id}` or `club-{id}-{sport}`. Who is in one is never stored, so it can't go stale. */
export type Group = `club-${string}`;

// Players still hear of their sport in the gap between two seasons.
const AFTER_FINISH_MS = 30 * DAY_MS;

/** With no sports, the whole club's group. */
export function groupsFor(clubId: string, sports: readonly Sport[]): Group[] {
  const wholeClub: Group = `club-${clubId}`;
  return sports.length === 0 ? [wholeClub] : sports.map((sport): Group => `${wholeClub}-${sport}`);
}

/** Whether the membership `m` is in any of these groups of its club. */
export function isInGroups(
  clubId: string,
  groups: readonly Group[],
  now: Date,
): RawBuilder<boolean> {
  return sql`('club-' || m.club_id = any(${groups}) or m.id in (
    select member_id from ${currentEntries(now)} as entry
    where entry.club_id = ${clubId} and 'club-' || entry.club_id || '-' || sport = any(${groups})
  ))`;
}

export function currentSportsOf(memberId: Given<string>, now: Given<Date>): RawBuilder<Sport[]> {
  return sql`array(select sport from ${currentEntries(now)} as entry where member_id = ${memberId})`;
}

/** Who plays which sport, by their live and lately finished competitions. */
function currentEntries(now: Given<Date>): RawBuilder<unknown> {
  return sql`(
    select c.club_id, c.sport, em.member_id from competitions c
    join entrants e on e.competition_id = c.id and not e.withdrawn
    join entrant_members em on em.entrant_id = e.id
    where c.status = 'live' or c.finished_at > ${derive(later, now, -AFTER_FINISH_MS)}
  )`;
}
