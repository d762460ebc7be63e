import { Refusal, type Club, type Membership } from '@league/contract';
import type { Context, UserContext } from '../../context.ts';
import { prepare } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { DEPARTURE } from '../members/departure.ts';
import { CLUB_COLUMNS, presentClub } from './present.ts';

const selectMemberships = prepare(({ db }, userId: Slot<string>) =>
  db
    .selectFrom('memberships as m')
    .innerJoin('clubs', 'clubs.id', 'm.clubId')
    .select(['m.id as memberId', 'm.role', 'm.status', DEPARTURE, ...CLUB_COLUMNS])
    .where('m.userId', '=', userId)
    .where('m.status', '!=', 'removed')
    .$narrowType<Pick<Membership, 'status'>>()
    .orderBy('m.joinedAt'),
);

export async function listMemberships(ctx: Context, userId: string): Promise<Membership[]> {
  const rows = await selectMemberships(ctx, userId);
  return rows.map(({ memberId, role, status, departure, ...club }) => ({
    id: memberId,
    role,
    status,
    departure,
    club: presentClub(club, ctx.now),
  }));
}

export async function getMembership(ctx: UserContext, clubId: string): Promise<Membership> {
  const membership = (await listMemberships(ctx, ctx.userId)).find(
    ({ club }) => club.id === clubId,
  );
  if (!membership) throw Refusal.notFound();
  return membership;
}

/** Makes changes to a club's admins or subscription go one at a time. */
export async function lockClub({ db, now }: Context, clubId: string): Promise<Club> {
  const stored = await db
    .selectFrom('clubs')
    .select(CLUB_COLUMNS)
    .where('id', '=', clubId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(Refusal.notFound);
  return presentClub(stored, now);
}
