import { dayIn } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { sheetOf, type Sheet } from './sheet.ts';

/** It holds only the emails that admins gave. An account's is its owner's to share. */
export async function membersSheet({ db, club }: ClubContext): Promise<Sheet> {
  const members = await db
    .selectFrom('memberships')
    .select(['name', 'listedEmail', 'role', 'userId', 'joinedAt'])
    .where('clubId', '=', club.id)
    .where('status', '=', 'active')
    .orderBy('searchName')
    .orderBy('id')
    .execute();
  return sheetOf('Members', members, {
    Name: ({ name }) => name,
    Email: ({ listedEmail }) => listedEmail,
    Role: ({ role }) => (role === 'admin' ? 'Admin' : 'Member'),
    Account: ({ userId }) => (userId ? 'Yes' : 'No'),
    Joined: ({ joinedAt }) => new Date(dayIn(club.timeZone, new Date(joinedAt))),
  });
}
