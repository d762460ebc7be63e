import { Refusal, type PhotoStatus } from '@league/contract';
import type { ClubContext, Context } from '../../context.ts';
import { anyOf } from '../../db/expressions.ts';
import { publishChange } from '../live/signals.ts';
import { discardFiles } from '../pictures/discardFiles.ts';
import { lockPhoto } from './lock.ts';
import { setAvatar } from './setAvatar.ts';
import type { PhotoRow } from './tables.ts';

/** The one way that a photo goes out of sight. The caller holds its lock. */
export async function takeDown(
  ctx: Context,
  photo: PhotoRow,
  status: 'rejected' | 'removed',
): Promise<void> {
  await ctx.db
    .updateTable('photos')
    .set({ status, queuedAt: null })
    .where('id', '=', photo.id)
    .execute();
  if (photo.context === 'profile' && photo.status === 'approved') await setAvatar(ctx, photo, null);
  await discardFiles(ctx, [photo.storageKey]);
  await publishChange(ctx, photo.clubId, { topic: 'photos' });
}

export async function removePhoto(ctx: ClubContext, id: string): Promise<void> {
  const photo = await lockPhoto(ctx, id);
  if (photo.uploaderId !== ctx.member.id) throw Refusal.notFound();
  await takeDown(ctx, photo, 'removed');
}

/** Makes way for the same member's newer photo of the same match, or of themselves. */
export async function removeEarlierPhotos(
  ctx: Context,
  { uploaderId, subjectId }: Pick<PhotoRow, 'uploaderId' | 'subjectId'>,
  statuses: readonly PhotoStatus[],
): Promise<void> {
  const earlier = await ctx.db
    .selectFrom('photos')
    .selectAll()
    .where('uploaderId', '=', uploaderId)
    .where('subjectId', '=', subjectId)
    .where('status', '=', anyOf(statuses))
    .execute();
  for (const photo of earlier) await takeDown(ctx, photo, 'removed');
}

/** Deletes a person's photos in every club. Call it while their memberships still name them. */
export async function deletePhotosOfUser(ctx: Context, userId: string): Promise<void> {
  const memberships = await ctx.db
    .updateTable('memberships')
    .set({ photoUrl: null })
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  const photos = await ctx.db
    .deleteFrom('photos')
    .where('uploaderId', '=', anyOf(memberships.map(({ id }) => id)))
    .returning(['clubId', 'storageKey'])
    .execute();
  await discardFiles(
    ctx,
    photos.map(({ storageKey }) => storageKey),
  );
  for (const clubId of new Set(photos.map((photo) => photo.clubId)))
    await publishChange(ctx, clubId, { topic: 'photos' });
}
