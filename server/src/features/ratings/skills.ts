import type { Day, Skill, Sport } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { prepare } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';

interface Whose {
  clubId: string;
  sport: Sport;
  memberIds: readonly string[];
  /** Leaves out this day's matches and all later ones. */
  before?: Day;
}

const selectLatest = prepare(
  (
    _,
    clubId: Slot<string>,
    sport: Slot<Sport>,
    memberIds: Slot<string[]>,
    before: Slot<Day>,
  ) => sql<Skill & { id: string }>`
    select wanted.id, latest.*
    from unnest(${memberIds}::uuid[]) as wanted (id), lateral (
      select level, doubt, played_on as as_of from rating_steps
      where member_id = wanted.id and club_id = ${clubId} and sport = ${sport} and played_on < ${before}
      order by played_on desc, entry_order desc, match_id desc limit 1
    ) as latest
  `,
);

/** The latest skill of each of these members who has one. */
export async function loadSkills(
  ctx: Context,
  { clubId, sport, memberIds, before = 'infinity' }: Whose,
): Promise<Map<string, Skill>> {
  const rows = await selectLatest(ctx, clubId, sport, [...new Set(memberIds)], before);
  return new Map(rows.map(({ id, ...skill }) => [id, skill]));
}
