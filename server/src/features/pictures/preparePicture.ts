import { LIMITS, LONGEST_SIDE, NOT_A_PICTURE, Refusal, type PictureKind } from '@league/contract';
import sharp, { type Sharp } from 'sharp';

// Left alone, sharp would also read SVG, TIFF, GIF and more.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No upload is decoded twice, so the cache would only hold memory.
sharp.cache(false);

/** Upright, no larger than its kind needs, and encoded afresh, which drops location data. */
export async function preparePicture(sent: Buffer, kind: PictureKind): Promise<Buffer> {
  if (sent.length === 0) refuseAsUnreadable();
  // Its size is read from the header, and checked here before any pixel is decoded.
  const picture = sharp(sent, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseAsUnreadable);
  if (width * height > LIMITS.photoMegapixels * 1_000_000) {
    const limit = `${LIMITS.photoMegapixels} megapixels`;
    throw new Refusal('tooLarge', `That is too large. The limit is ${limit}`);
  }

  const side = LONGEST_SIDE[kind];
  const resized = picture.resize(side, side, { fit: 'inside', withoutEnlargement: true });
  return encode(resized, kind).toBuffer().catch(refuseAsUnreadable);
}

/** Only a logo keeps its transparency. */
function encode(picture: Sharp, kind: PictureKind): Sharp {
  return kind === 'logo'
    ? picture.webp({ quality: 90 })
    : picture.flatten({ background: 'white' }).jpeg();
}

function refuseAsUnreadable(): never {
  throw Refusal.ofField('body', NOT_A_PICTURE);
}
