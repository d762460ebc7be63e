import sharp from 'sharp';

const GAP = 30;
const BACKDROP = '#cfdcd2';

/** Lays screens of one size in a row, and writes them as a small PNG. */
export async function sideBySide(screens: Buffer[], file: string): Promise<void> {
  const { width, height } = await sharp(screens[0]).metadata();
  const size = { width: GAP + screens.length * (width + GAP), height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: BACKDROP } })
    .composite(screens.map((input, at) => ({ input, left: GAP + at * (width + GAP), top: GAP })))
    .png({ palette: true, dither: 0 })
    .toFile(file);
}
