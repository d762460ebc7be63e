import sharp from 'sharp';

/** Costs the server next to nothing to prepare. */
export async function smallPicture(): Promise<Uint8Array<ArrayBuffer>> {
  const green = sharp({ create: { width: 16, height: 16, channels: 3, background: '#0b6b47' } });
  return new Uint8Array(await green.png().toBuffer());
}
