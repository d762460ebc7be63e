import { Refusal } from '@league/contract';
import type { Announcement, LatestAnnouncements } from '@league/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage } from '../../db/page.ts';
import { prepareInClub, type ClubScope } from '../../db/prepare.ts';
import { currentSportsOf } from '../notifications/groups.ts';

const SHOWN_ON_HOME = 2;

const selectLatest = prepareInClub((scope) =>
  newestFirst(scope)
    .where(isForViewer(scope))
    .limit(sql.lit(SHOWN_ON_HOME + 1)),
);

export async function getLatestAnnouncements(ctx: ClubContext): Promise<LatestAnnouncements> {
  const rows = await selectLatest(ctx);
  return { items: rows.slice(0, SHOWN_ON_HOME), hasOlder: rows.length > SHOWN_ON_HOME };
}

export const listAnnouncements = preparePage((scope) =>
  newestFirst(scope).where(isForViewer(scope)),
);

export const listAllAnnouncements = preparePage(newestFirst);

export function getAnnouncement(ctx: ClubContext, id: string): Promise<Announcement> {
  return newestFirst(ctx)
    .where('a.id', '=', id)
    .$if(ctx.member.role !== 'admin', (query) => query.where(isForViewer(ctx)))
    .executeTakeFirstOrThrow(Refusal.notFound);
}

function newestFirst({ db, club }: ClubScope) {
  return db
    .selectFrom('announcements as a')
    .select(['a.id', 'a.title', 'a.body', 'a.targetSports', 'a.createdAt', 'a.editedAt'])
    .select(sql<string>`(select name from memberships where id = a.author_id)`.as('authorName'))
    .where('a.clubId', '=', club.id)
    .orderBy('a.createdAt', 'desc')
    .orderBy('a.id');
}

function isForViewer({ member, now }: ClubScope): RawBuilder<boolean> {
  return sql`(a.target_sports = '{}' or a.target_sports && ${currentSportsOf(member.id, now)})`;
}
