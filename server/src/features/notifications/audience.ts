import type { Context } from '../../context.ts';
import { anyOf } from '../../db/expressions.ts';
import { isInGroups, type Group } from './groups.ts';

/** Only `declinedIds` reaches anyone who is not an active member. */
export type Audience =
  | { memberIds: readonly string[] }
  | { role: 'admin'; exceptIds?: readonly string[] }
  | { groups: readonly Group[] }
  | { declinedIds: readonly string[] };

/** The memberships, as `m`, that are in an audience now and have an account to be reached at. */
export function selectAudience({ db, now }: Context, clubId: string, audience: Audience) {
  const inClub = db
    .selectFrom('memberships as m')
    .where('m.clubId', '=', clubId)
    .where('m.userId', 'is not', null);
  if ('declinedIds' in audience) {
    return inClub
      .where('m.status', '=', 'declined')
      .where('m.id', '=', anyOf(audience.declinedIds));
  }

  const active = inClub.where('m.status', '=', 'active');
  if ('memberIds' in audience) return active.where('m.id', '=', anyOf(audience.memberIds));
  if ('groups' in audience) return active.where(isInGroups(clubId, audience.groups, now));
  return active
    .where('m.role', '=', audience.role)
    .where((is) => is.not(is('m.id', '=', anyOf(audience.exceptIds ?? []))));
}

export function countAudience(
  ctx: Context,
  clubId: string,
  audience: Audience,
): Promise<{ members: number }> {
  return selectAudience(ctx, clubId, audience)
    .select(({ fn }) => fn.countAll<number>().as('members'))
    .executeTakeFirstOrThrow();
}

export function listAudience(
  ctx: Context,
  clubId: string,
  audience: Audience,
): Promise<{ memberId: string; userId: string; email: string }[]> {
  return selectAudience(ctx, clubId, audience)
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select(['m.id as memberId', 'u.id as userId', 'u.email'])
    .execute();
}
