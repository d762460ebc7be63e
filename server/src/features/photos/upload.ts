import { randomUUID } from 'node:crypto';
import { Refusal, type Photo } from '@league/contract';
import { inTransaction, type ClubContext } from '../../context.ts';
import { found, prepareInClub } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { publishChange } from '../live/signals.ts';
import { storageKey, storeFile } from '../pictures/files.ts';
import { receivePicture } from '../pictures/receivePicture.ts';
import { sideOf } from '../results/abilities.ts';
import { lockOwnPhotos } from './lock.ts';
import { clubPhotos } from './present.ts';
import { removeEarlierPhotos } from './removal.ts';

interface Upload {
  uploadId: string;
  /** Null for a profile photo. */
  matchId: string | null;
}

export async function uploadPhoto(ctx: ClubContext, upload: Upload, sent: Buffer): Promise<Photo> {
  const picture = await receivePicture(ctx, sent, upload.matchId ? 'match' : 'profile');
  return inTransaction(ctx, async (atomic) => {
    await lockOwnPhotos(atomic);
    const uploaded = clubPhotos(atomic)
      .where('p.uploaderId', '=', ctx.member.id)
      .where('p.uploadId', '=', upload.uploadId);
    if (!(await uploaded.executeTakeFirst())) await addPhoto(atomic, upload, picture);
    return uploaded.executeTakeFirstOrThrow();
  });
}

async function addPhoto(ctx: ClubContext, upload: Upload, picture: Buffer): Promise<void> {
  const { db, club, member, now } = ctx;
  const refusal = upload.matchId && (await whyNoMatchPhoto(ctx, upload.matchId));
  if (refusal) throw refusal;

  const subject = { uploaderId: member.id, subjectId: upload.matchId ?? member.id };
  await removeEarlierPhotos(ctx, subject, ['pending', 'rejected']);
  const key = storageKey(club.id, upload.matchId ? 'match' : 'profile', randomUUID());
  await db
    .insertInto('photos')
    .values({
      ...upload,
      clubId: club.id,
      uploaderId: member.id,
      storageKey: key,
      queuedAt: now,
      createdAt: now,
    })
    .execute();
  await publishChange(ctx, club.id, { topic: 'photos' });
  await storeFile(ctx, key, picture);
}

const selectMatch = prepareInClub(({ db, club }, matchId: Slot<string>) =>
  db
    .selectFrom('matches')
    .select(['sideA', 'sideB', 'playedOn'])
    .where('clubId', '=', club.id)
    .where('id', '=', matchId),
);

/** What stops the viewer from adding a photo to this match, if anything does. */
export async function whyNoMatchPhoto(ctx: ClubContext, matchId: string): Promise<Refusal | null> {
  const { member } = ctx;
  const match = found(await selectMatch(ctx, matchId));
  if (!sideOf(match, member.id) && member.role !== 'admin')
    return new Refusal('forbidden', 'Only the players or an admin can add a photo to this match');
  return match.playedOn ? null : new Refusal('conflict', 'This match has no result yet');
}
