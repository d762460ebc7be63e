import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { resultsSheet } from './resultsSheet.ts';
import { tablesSheet } from './tablesSheet.ts';
import { recordsOf } from './writeSheet.ts';

/** What one membership holds. Of other people, it gives only the names on the person's own records. */
export async function ownClubData(ctx: Context, clubId: string, memberId: string): Promise<object> {
  const { db } = ctx;
  const isTheirEntrant = sql<boolean>`e.id in (
    select entrant_id from entrant_members where member_id = ${memberId}
  )`;
  return {
    competitions: recordsOf(await tablesSheet(ctx, isTheirEntrant)),
    results: recordsOf(await resultsSheet(ctx, sql`m.players && ${[memberId]}`)),
    sharedNumber: await db
      .selectFrom('sharedNumbers')
      .select(['number', 'ways'])
      .where('memberId', '=', memberId)
      .executeTakeFirst(),
    remindersSent: await db
      .selectFrom('reminders')
      .select(['kind', 'sentAt'])
      .where('memberId', '=', memberId)
      .execute(),
    photos: await db
      .selectFrom('photos')
      .select(['context', 'status', 'url', 'createdAt'])
      .where('uploaderId', '=', memberId)
      .execute(),
    photoReports: await db
      .selectFrom('photoReports')
      .select(['photoId', 'reason'])
      .where('reporterId', '=', memberId)
      .execute(),
    hiddenMembers: await db
      .selectFrom('hiddenMembers as h')
      .innerJoin('memberships as m', 'm.id', 'h.memberId')
      .select('m.name')
      .where('h.viewerId', '=', memberId)
      .execute(),
    announcements: await db
      .selectFrom('announcements')
      .select(['title', 'createdAt'])
      // Another admin may have written the edit, after the author had left.
      .select(sql<string | null>`case when edited_at is null then body end`.as('body'))
      .where('clubId', '=', clubId)
      .where('authorId', '=', memberId)
      .execute(),
  };
}
