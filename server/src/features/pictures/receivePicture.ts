import type { PictureKind } from '@league/contract';
import type { UserContext } from '../../context.ts';
import type { Throttle } from '../../db/throttles.ts';
import { preparePicture } from './preparePicture.ts';

const UPLOADS: Throttle = { name: 'picture-upload', tries: 60, perMinutes: 15 };

/** Decoding is slow, so it is throttled, and done before a transaction and never inside one. */
export async function receivePicture(
  { throttles, userId }: UserContext,
  sent: Buffer,
  kind: PictureKind,
): Promise<Buffer> {
  await throttles.count(UPLOADS, userId);
  return preparePicture(sent, kind);
}
