import { FORMER_MEMBER, Refusal, type Applicant, type ApplicantLink } from '@league/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';

/** Whether the membership aliased `m` holds something that its owner would lose by leaving it. */
export const HAS_HISTORY = sql<boolean>`(
  exists (select from entrant_members where member_id = m.id)
  or exists (select from photos where uploader_id = m.id)
)`;

/** Whether the account could leave the membership aliased `m`, and lose no matches of its own. */
export const CAN_RELINK = sql<boolean>`(
  m.user_id is not null and (
    m.listed_name is not null
    or (select true from entrant_members where member_id = m.id limit 1) is null
  )
)`;

/** Whether the membership with this alias is a name that an account could take. */
export function isUnclaimed(alias: string): RawBuilder<boolean> {
  const place = sql.table(alias);
  return sql`(${place}.user_id is null and ${place}.status in ('active', 'guest'))`;
}

/** Who the applicant aliased `m` seems to be, of the members with no account and the guests. */
export const SUGGESTION = sql<Applicant['suggestion']>`(
  select json_build_object(
    'id', listed.id,
    'name', listed.name,
    'by', case when listed.listed_email = u.email then 'email' else 'name' end
  )
  from users u, memberships listed
  where u.id = m.user_id and not ${HAS_HISTORY}
    and listed.club_id = m.club_id and ${isUnclaimed('listed')}
    and (listed.listed_email = u.email or listed.search_name = m.search_name)
  order by listed.listed_email is distinct from u.email, listed.search_name != m.search_name,
    listed.status, listed.id
  limit 1
)`;

/**
 * Moves an applicant's account to the place that was kept under their name, since matches point
 * there. Their application stays, emptied, so that approving it again changes nothing. It needs the
 * club's lock, and says whether the applicant was still waiting.
 */
export async function linkApplicant(ctx: ClubContext, link: ApplicantLink): Promise<boolean> {
  const applicant = await lockMembership(ctx, link.applicantId);
  const listed = await lockMembership(ctx, link.memberId);
  if (applicant.status !== 'pending') return false;
  if (applicant.hasHistory)
    throw new Refusal(
      'conflict',
      `${applicant.name} was a member before, and gets that history back`,
    );
  await moveAccount(ctx, { ...applicant, listedName: null }, listed);
  return true;
}

/** The place left behind goes back to the name that it was listed under, or else is emptied. */
export async function moveAccount({ db }: ClubContext, from: Locked, to: Locked): Promise<void> {
  if (to.userId || (to.status !== 'active' && to.status !== 'guest'))
    throw new Refusal('conflict', `${to.name} has an account already, or has been removed`);

  const { userId, name, role, photoUrl, listedName } = from;
  await db
    .updateTable('memberships')
    .set({ userId: null, role: 'member', photoUrl: null, awayUntil: null, listedName })
    .set(listedName ? { name: listedName } : { name: FORMER_MEMBER, status: 'removed' })
    .where('id', '=', from.id)
    .execute();
  await db
    .updateTable('memberships')
    .set({ userId, name, role, photoUrl, status: 'active' })
    .set({ listedName: to.status === 'guest' ? to.name : to.listedName, listedEmail: null })
    .where('id', '=', to.id)
    .execute();
}

type Locked = Awaited<ReturnType<typeof lockMembership>>;

export function lockMembership({ db, club }: ClubContext, id: string) {
  return db
    .selectFrom('memberships as m')
    .select(['m.id', 'm.userId', 'm.name', 'm.listedName', 'm.photoUrl', 'm.role', 'm.status'])
    .select([HAS_HISTORY.as('hasHistory'), CAN_RELINK.as('canRelink')])
    .where('m.clubId', '=', club.id)
    .where('m.id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(Refusal.notFound);
}
