import { Refusal, type ReportReason } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage } from '../../db/page.ts';
import { publishChange } from '../live/signals.ts';
import { lockPhoto } from './lock.ts';
import { clubPhotos } from './present.ts';
import { removeEarlierPhotos, takeDown } from './removal.ts';
import { setAvatar } from './setAvatar.ts';
import { STATUSES_WITH_A_FILE } from './tables.ts';

const REPORTED_AS = sql<ReportReason[]>`array(
  select distinct reason from photo_reports where photo_id = p.id and not settled order by reason
)`.as('reportedAs');

export const listPhotosToReview = preparePage((scope) =>
  clubPhotos(scope)
    .select(REPORTED_AS)
    .where('p.queuedAt', 'is not', null)
    .orderBy('p.queuedAt')
    .orderBy('p.id'),
);

export async function approvePhoto(ctx: ClubContext, id: string): Promise<void> {
  const { db, club } = ctx;
  const photo = await lockPhoto(ctx, id);
  if (!STATUSES_WITH_A_FILE.includes(photo.status))
    throw new Refusal('conflict', `This photo has already been ${photo.status}`);

  if (photo.status === 'pending') await removeEarlierPhotos(ctx, photo, ['approved']);
  await db
    .updateTable('photos')
    .set({ status: 'approved', queuedAt: null })
    .where('id', '=', id)
    .execute();
  await db.updateTable('photoReports').set({ settled: true }).where('photoId', '=', id).execute();
  if (photo.context === 'profile') await setAvatar(ctx, photo, photo.url);
  await publishChange(ctx, club.id, { topic: 'photos' });
}

export async function rejectPhoto(ctx: ClubContext, id: string): Promise<void> {
  const photo = await lockPhoto(ctx, id);
  if (STATUSES_WITH_A_FILE.includes(photo.status)) await takeDown(ctx, photo, 'rejected');
}

/** Each member's report counts once, so nobody can keep sending the same photo back. */
export async function reportPhoto(
  ctx: ClubContext,
  id: string,
  reason: ReportReason,
): Promise<void> {
  const { db, club, member, now } = ctx;
  const photo = await lockPhoto(ctx, id);
  if (photo.status !== 'approved') throw Refusal.notFound();
  if (photo.uploaderId === member.id)
    throw new Refusal('conflict', 'This is your own photo. Remove it instead');

  const isNew = await db
    .insertInto('photoReports')
    .values({ clubId: club.id, photoId: id, reporterId: member.id, reason })
    .onConflict((conflict) => conflict.doNothing())
    .returning('photoId')
    .executeTakeFirst();
  if (!isNew) return;
  await db
    .updateTable('photos')
    .set({ queuedAt: photo.queuedAt ?? now })
    .where('id', '=', id)
    .execute();
  await publishChange(ctx, club.id, { topic: 'photos' });
}
