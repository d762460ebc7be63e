import { ratingOf } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { resultsSheet } from './resultsSheet.ts';
import { tablesSheet } from './tablesSheet.ts';
import { recordsOf } from './sheet.ts';

/** What one membership holds. Of other people, it gives only the names on the person's own records. */
export async function ownClubData(ctx: Context, clubId: string, memberId: string): Promise<object> {
  const { db } = ctx;
  const isTheirEntrant = sql<boolean>`e.id in (
    select entrant_id from entrant_members where member_id = ${memberId}
  )`;
  const namesThem = sql<boolean>`member_ids && ${[memberId]}`;
  const ratingSteps = await db
    .selectFrom('ratingSteps')
    .select(['sport', 'playedOn', 'level'])
    .where('memberId', '=', memberId)
    .orderBy('playedOn')
    .orderBy('entryOrder')
    .execute();

  return {
    competitions: recordsOf(await tablesSheet(ctx, isTheirEntrant)),
    results: recordsOf(await resultsSheet(ctx, sql`m.players && ${[memberId]}`)),
    ratings: ratingSteps.map(({ level, ...step }) => ({ ...step, rating: ratingOf({ level }) })),
    entryRequests: await db
      .selectFrom('entryRequests')
      .select(['askedAt', 'isApproved'])
      .where('clubId', '=', clubId)
      .where(namesThem)
      .execute(),
    periodsMissed: await db
      .selectFrom('absentees as a')
      .innerJoin('competitions as c', 'c.id', 'a.competitionId')
      .select(['c.name as competition', 'c.period', 'a.reason'])
      .where('c.clubId', '=', clubId)
      .where('c.status', '!=', 'draft')
      .where(namesThem)
      .execute(),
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
