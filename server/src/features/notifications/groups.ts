import { DAY_MS, later, type Sport } from '@league/rules';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** `club-{id}` or `club-{id}-{sport}`. Who is in one is never stored, so it can't go stale. */
export type Group = `club-${string}`;

// Players still hear of their sport in the gap between two seasons.
const AFTER_FINISH_MS = 30 * DAY_MS;

/** With no sports, the whole club's group. */
export function groupsFor(clubId: string, sports: readonly Sport[]): Group[] {
  const wholeClub: Group = `club-${clubId}`;
  return sports.length === 0 ? [wholeClub] : sports.map((sport): Group => `${wholeClub}-${sport}`);
}

/** Whether the membership `m` is in any of these groups. */
export function isInGroups(groups: readonly Group[], now: Date): RawBuilder<boolean> {
  return sql`('club-' || m.club_id = any(${groups}) or exists (
    select from unnest(${currentSportsOf(sql.ref('m.id'), now)}) as sport
    where 'club-' || m.club_id || '-' || sport = any(${groups})
  ))`;
}

/** The sports of a member's live and lately finished competitions. */
export function currentSportsOf(
  memberId: string | Expression<string>,
  now: Date,
): RawBuilder<Sport[]> {
  return sql`array(
    select c.sport from entrant_members em
    join competitions c on c.id = em.competition_id
    join entrants e on e.id = em.entrant_id
    where em.member_id = ${memberId} and not e.withdrawn
      and (c.status = 'live' or c.finished_at > ${later(now, -AFTER_FINISH_MS)})
  )`;
}
