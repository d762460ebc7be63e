import type { Invite, Page } from '@league/contract';
import type { Selectable } from 'kysely';
import type { ClubContext, Context } from '../../context.ts';
import { preparePage, type PageQuery } from '../../db/page.ts';
import type { InviteTables } from './tables.ts';

type InviteRow = Selectable<InviteTables['invites']>;

const invitesPage = preparePage(({ db, club }) =>
  db
    .selectFrom('invites')
    .selectAll()
    .where('clubId', '=', club.id)
    .orderBy('createdAt', 'desc')
    .orderBy('id'),
);

export async function listInvites(ctx: ClubContext, query: PageQuery): Promise<Page<Invite>> {
  const { items, next } = await invitesPage(ctx, query);
  return { items: items.map((row) => presentInvite(ctx, row)), next };
}

export function presentInvite({ settings, now }: Context, row: InviteRow): Invite {
  const { id, code, expiresAt, uses } = row;
  return {
    id,
    code,
    expiresAt,
    uses,
    status: statusOf(row, now),
    link: `${settings.PUBLIC_URL}/join/${code}`,
  };
}

export async function findOpenInvite(
  { db, now }: Context,
  code: string,
): Promise<(InviteRow & { clubName: string }) | null> {
  const invite = await db
    .selectFrom('invites')
    .innerJoin('clubs', 'clubs.id', 'invites.clubId')
    .selectAll('invites')
    .select('clubs.name as clubName')
    .where('code', '=', code)
    .executeTakeFirst();
  return invite && statusOf(invite, now) === 'open' ? invite : null;
}

function statusOf({ revoked, expiresAt }: InviteRow, now: Date): Invite['status'] {
  if (revoked) return 'revoked';
  return expiresAt !== null && expiresAt <= now.toISOString() ? 'expired' : 'open';
}
