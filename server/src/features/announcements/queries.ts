import { Refusal } from '@league/contract';
import type { Announcement, LatestAnnouncements, Page } from '@league/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { pageThrough, type PageQuery } from '../../db/page.ts';
import { currentSportsOf } from '../notifications/groups.ts';

const SHOWN_ON_HOME = 2;

export async function getLatestAnnouncements(ctx: ClubContext): Promise<LatestAnnouncements> {
  const rows = await newestFirst(ctx)
    .where(isForViewer(ctx))
    .limit(sql.lit(SHOWN_ON_HOME + 1))
    .execute();
  return { items: rows.slice(0, SHOWN_ON_HOME), hasOlder: rows.length > SHOWN_ON_HOME };
}

export function listAnnouncements(ctx: ClubContext, query: PageQuery): Promise<Page<Announcement>> {
  return pageThrough(newestFirst(ctx).where(isForViewer(ctx)), query);
}

export function listAllAnnouncements(
  ctx: ClubContext,
  query: PageQuery,
): Promise<Page<Announcement>> {
  return pageThrough(newestFirst(ctx), query);
}

export function getAnnouncement(ctx: ClubContext, id: string): Promise<Announcement> {
  return newestFirst(ctx)
    .where('a.id', '=', id)
    .$if(ctx.member.role !== 'admin', (query) => query.where(isForViewer(ctx)))
    .executeTakeFirstOrThrow(Refusal.notFound);
}

function newestFirst({ db, club }: ClubContext) {
  return db
    .selectFrom('announcements as a')
    .select(['a.id', 'a.title', 'a.body', 'a.targetSports', 'a.createdAt', 'a.editedAt'])
    .select(sql<string>`(select name from memberships where id = a.author_id)`.as('authorName'))
    .where('a.clubId', '=', club.id)
    .orderBy('a.createdAt', 'desc')
    .orderBy('a.id');
}

function isForViewer({ member, now }: ClubContext): RawBuilder<boolean> {
  return sql`(a.target_sports = '{}' or a.target_sports && ${currentSportsOf(member.id, now)})`;
}
