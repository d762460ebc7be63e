import { LIMITS, Refusal, type api, type Photo, type Reply } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage } from '../../db/page.ts';
import { found, prepareInClub, type ClubScope } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { listHiddenMembers } from './hiding.ts';
import { clubPhotos } from './present.ts';
import { whyNoMatchPhoto } from './upload.ts';

/** Newest first, and without what the viewer has hidden or reported. */
function wantedPhotos(scope: ClubScope) {
  const viewerId = scope.member.id;
  return clubPhotos(scope)
    .where(
      sql<boolean>`not exists (select from hidden_members where viewer_id = ${viewerId} and member_id = p.uploader_id)`,
    )
    .where(
      sql<boolean>`not exists (select from photo_reports where reporter_id = ${viewerId} and photo_id = p.id)`,
    )
    .orderBy('p.createdAt', 'desc')
    .orderBy('p.id');
}

export const listClubPhotos = preparePage((scope) =>
  wantedPhotos(scope).where('p.status', '=', 'approved'),
);

const selectMatchPhotos = prepareInClub((scope, matchId: Slot<string>) =>
  wantedPhotos(scope)
    .where('p.matchId', '=', matchId)
    .where('p.status', '!=', 'removed')
    .where((is) => is('p.status', '=', 'approved').or('p.uploaderId', '=', scope.member.id))
    .limit(sql.lit(LIMITS.pageSize)),
);

export async function listMatchPhotos(
  ctx: ClubContext,
  matchId: string,
): Promise<Reply<typeof api.listMatchPhotos>> {
  const [photos, refusal] = await Promise.all([
    selectMatchPhotos(ctx, matchId),
    whyNoMatchPhoto(ctx, matchId),
  ]);
  return { photos, canAdd: !refusal };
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

const selectFile = prepareInClub(({ db, club }, id: Slot<string>) =>
  db
    .selectFrom('photos')
    .select(['status', 'uploaderId', 'storageKey'])
    .where('clubId', '=', club.id)
    .where('id', '=', id),
);

/** A photo that the viewer may not see gets the same answer as one that doesn't exist. */
export async function findVisibleFile(ctx: ClubContext, id: string): Promise<string> {
  const { status, uploaderId, storageKey } = found(await selectFile(ctx, id));
  const mayPreview = uploaderId === ctx.member.id || ctx.member.role === 'admin';
  if (status === 'approved' || (status === 'pending' && mayPreview)) return storageKey;
  throw Refusal.notFound();
}
