import { sql } from 'kysely';
import type { UserContext } from '../../context.ts';
import { ownClubData } from './ownClubData.ts';

/** What is stored about a person, less the secrets that would let a reader of the file sign in. */
export async function ownData(ctx: UserContext): Promise<object> {
  const { db, userId, now } = ctx;
  const account = await db
    .selectFrom('users')
    .select(['displayName as name', 'email', 'biometricEnabled', 'createdAt'])
    .select([
      sql<string[]>`array(select kind from muted_reminders where user_id = users.id)`.as(
        'remindersOff',
      ),
      sql<boolean>`exists (select from calendar_feeds where user_id = users.id)`.as(
        'hasCalendarFeed',
      ),
    ])
    .where('id', '=', userId)
    .executeTakeFirst();
  const devices = await db
    .selectFrom('sessions as s')
    .leftJoin('pushDevices as p', 'p.sessionId', 's.id')
    .select(['s.deviceName as name', 's.createdAt as signedInAt', 's.expiresAt'])
    .select(sql<boolean>`p.token is not null`.as('getsNotifications'))
    .where('s.userId', '=', userId)
    .orderBy('s.createdAt')
    .execute();
  const memberships = await db
    .selectFrom('memberships as m')
    .innerJoin('clubs', 'clubs.id', 'm.clubId')
    .select(['m.id', 'm.clubId', 'clubs.name as club', 'm.name', 'm.listedName'])
    .select(['m.role', 'm.status', 'm.joinedAt', 'm.awayUntil'])
    .where('m.userId', '=', userId)
    .orderBy('m.joinedAt')
    .execute();

  const clubs = [];
  for (const { id, clubId, ...membership } of memberships)
    clubs.push({ ...membership, ...(await ownClubData(ctx, clubId, id)) });
  return { exportedAt: now, account, devices, clubs };
}
