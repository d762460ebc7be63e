import { LIMITS, Refusal, type api, type Page, type Photo, type Reply } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { pageThrough, type PageQuery } from '../../db/page.ts';
import { listHiddenMembers } from './hiding.ts';
import { clubPhotos } from './present.ts';
import { whyNoMatchPhoto } from './upload.ts';

/** Newest first, and without what the viewer has hidden or reported. */
function wantedPhotos(ctx: ClubContext) {
  const viewerId = ctx.member.id;
  return clubPhotos(ctx)
    .where(
      sql<boolean>`not exists (select from hidden_members where viewer_id = ${viewerId} and member_id = p.uploader_id)`,
    )
    .where(
      sql<boolean>`not exists (select from photo_reports where reporter_id = ${viewerId} and photo_id = p.id)`,
    )
    .orderBy('p.createdAt', 'desc')
    .orderBy('p.id');
}

export function listClubPhotos(ctx: ClubContext, query: PageQuery): Promise<Page<Photo>> {
  return pageThrough(wantedPhotos(ctx).where('p.status', '=', 'approved'), query);
}

export async function listMatchPhotos(
  ctx: ClubContext,
  matchId: string,
): Promise<Reply<typeof api.listMatchPhotos>> {
  const photos = await wantedPhotos(ctx)
    .where('p.matchId', '=', matchId)
    .where('p.status', '!=', 'removed')
    .where((is) => is('p.status', '=', 'approved').or('p.uploaderId', '=', ctx.member.id))
    .limit(sql.lit(LIMITS.pageSize))
    .execute();
  return { photos, canAdd: !(await whyNoMatchPhoto(ctx, matchId)) };
}

export async function findProfilePhoto(ctx: ClubContext, memberId: string): Promise<Photo | null> {
  const photo = await wantedPhotos(ctx)
    .where('p.uploaderId', '=', memberId)
    .where('p.context', '=', 'profile')
    .where('p.status', '=', 'approved')
    .executeTakeFirst();
  return photo ?? null;
}

export async function getPhotoSettings(
  ctx: ClubContext,
): Promise<Reply<typeof api.getPhotoSettings>> {
  const profilePhotos = await clubPhotos(ctx)
    .where('p.uploaderId', '=', ctx.member.id)
    .where('p.context', '=', 'profile')
    .where('p.status', '!=', 'removed')
    .orderBy(sql`p.status = 'approved'`)
    .orderBy('p.createdAt', 'desc')
    .execute();
  return { profilePhotos, hiddenMembers: await listHiddenMembers(ctx) };
}

/** A photo that the viewer may not see gets the same answer as one that doesn't exist. */
export async function findVisibleFile(
  { db, club, member }: ClubContext,
  id: string,
): Promise<string> {
  const { status, uploaderId, storageKey } = await db
    .selectFrom('photos')
    .select(['status', 'uploaderId', 'storageKey'])
    .where('clubId', '=', club.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(Refusal.notFound);
  const mayPreview = uploaderId === member.id || member.role === 'admin';
  if (status === 'approved' || (status === 'pending' && mayPreview)) return storageKey;
  throw Refusal.notFound();
}
