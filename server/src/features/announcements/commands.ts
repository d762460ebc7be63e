import { nameSport, Refusal } from '@league/contract';
import type { Announcement, AnnouncementDraft, api, Body } from '@league/contract';
import { SPORTS, type Sport } from '@league/rules';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { publishChange } from '../live/signals.ts';
import { groupsFor } from '../notifications/groups.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { getAnnouncement } from './queries.ts';

export async function postAnnouncement(
  ctx: ClubContext,
  { draftId, ...draft }: Body<typeof api.postAnnouncement>,
): Promise<Announcement> {
  const { db, club, member, now } = ctx;
  const { title, body } = draft;
  const targetSports = checkTarget(draft, club.sports);
  const posted = await db
    .insertInto('announcements')
    .values({
      clubId: club.id,
      authorId: member.id,
      draftId,
      title,
      body,
      targetSports,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.columns(['draftId', 'clubId']).doNothing())
    .returning('id')
    .executeTakeFirst();
  // An admin who never got our reply may have changed a word before trying again.
  if (!posted) return editAnnouncement(ctx, await idOfPostedDraft(ctx, draftId), draft);

  await notifyMembers(
    ctx,
    { groups: groupsFor(club.id, targetSports) },
    { title, body, data: { type: 'announcement', id: posted.id, clubId: club.id } },
  );
  await publishChange(ctx, club.id, { topic: 'announcements' });
  return getAnnouncement(ctx, posted.id);
}

export async function editAnnouncement(
  ctx: ClubContext,
  id: string,
  draft: AnnouncementDraft,
): Promise<Announcement> {
  const { db, club, now } = ctx;
  const { title, body } = draft;
  const before = await getAnnouncement(ctx, id);
  const targetSports = checkTarget(draft, [...club.sports, ...before.targetSports]);
  await db
    .updateTable('announcements')
    .set({ title, body, targetSports, editedAt: now })
    .where('clubId', '=', club.id)
    .where('id', '=', id)
    .where(sql<boolean>`(title, body, target_sports) != (${title}, ${body}, ${targetSports})`)
    .execute();
  await publishChange(ctx, club.id, { topic: 'announcements' });
  return getAnnouncement(ctx, id);
}

export async function deleteAnnouncement(ctx: ClubContext, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('announcements')
    .where('clubId', '=', ctx.club.id)
    .where('id', '=', id)
    .execute();
  await publishChange(ctx, ctx.club.id, { topic: 'announcements' });
}

async function idOfPostedDraft({ db, club }: ClubContext, draftId: string): Promise<string> {
  const { id } = await db
    .selectFrom('announcements')
    .select('id')
    .where('clubId', '=', club.id)
    .where('draftId', '=', draftId)
    .executeTakeFirstOrThrow(Refusal.notFound);
  return id;
}

/** The chosen sports, in the order in which they are always listed. */
function checkTarget({ targetSports }: AnnouncementDraft, allowed: readonly Sport[]): Sport[] {
  const stray = targetSports.find((sport) => !allowed.includes(sport));
  if (stray)
    throw Refusal.ofField('targetSports', `${nameSport(stray)} isn't one of your club's sports`);
  return SPORTS.filter((sport) => targetSports.includes(sport));
}
