import { FORMER_MEMBER, Refusal, type Applicant, type ApplicantLink } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';

/** Whether the membership aliased `m` holds something that its owner would lose by leaving it. */
export const HAS_HISTORY = sql<boolean>`(
  exists (select from entrant_members where member_id = m.id)
  or exists (select from photos where uploader_id = m.id)
)`;

/** Who the applicant aliased `m` seems to be, of the members with no account. */
export const SUGGESTION = sql<Applicant['suggestion']>`(
  select json_build_object(
    'id', listed.id,
    'name', listed.name,
    'by', case when listed.listed_email = u.email then 'email' else 'name' end
  )
  from users u, memberships listed
  where u.id = m.user_id and not ${HAS_HISTORY}
    and listed.club_id = m.club_id and listed.status = 'active' and listed.user_id is null
    and (listed.listed_email = u.email or listed.search_name = m.search_name)
  order by listed.listed_email is distinct from u.email, listed.search_name != m.search_name, listed.id
  limit 1
)`;

/**
 * Moves an applicant's account to the place that was kept under their name, since matches point
 * there. Their application stays, emptied, so that approving it again changes nothing. It needs the
 * club's lock, and says whether the applicant was still waiting.
 */
export async function linkApplicant(ctx: ClubContext, link: ApplicantLink): Promise<boolean> {
  const { db } = ctx;
  const applicant = await lockMembership(ctx, link.applicantId);
  const listed = await lockMembership(ctx, link.memberId);
  if (applicant.status !== 'pending') return false;
  if (applicant.hasHistory)
    throw new Refusal(
      'conflict',
      `${applicant.name} was a member before, and gets that history back`,
    );
  if (listed.userId || listed.status !== 'active')
    throw new Refusal('conflict', `${listed.name} has an account already, or has been removed`);

  await db
    .updateTable('memberships')
    .set({ userId: null, name: FORMER_MEMBER, listedName: null, status: 'removed' })
    .where('id', '=', link.applicantId)
    .execute();
  await db
    .updateTable('memberships')
    .set({ userId: applicant.userId, name: applicant.name, listedEmail: null })
    .where('id', '=', link.memberId)
    .execute();
  return true;
}

function lockMembership({ db, club }: ClubContext, id: string) {
  return db
    .selectFrom('memberships as m')
    .select(['m.userId', 'm.name', 'm.status', HAS_HISTORY.as('hasHistory')])
    .where('m.clubId', '=', club.id)
    .where('m.id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(Refusal.notFound);
}
