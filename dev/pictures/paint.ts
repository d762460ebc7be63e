import sharp from 'sharp';

/** How far a point is outside a shape. A picture is 100 units high. */
type Outline = (x: number, y: number) => number;

/** A colour, like 0x0b6b47, and the shape to fill with it. */
export type Layer = [colour: number, outline: Outline];

export const everywhere: Outline = () => -Infinity;

export const below =
  (top: number): Outline =>
  (_x, y) =>
    top - y;

export const disc =
  (cx: number, cy: number, radius: number): Outline =>
  (x, y) =>
    Math.sqrt((x - cx) ** 2 + (y - cy) ** 2) - radius;

/** A thick line with round ends. */
export function stroke(x1: number, y1: number, x2: number, y2: number, radius: number): Outline {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const start = disc(x1, y1, radius);
  return (x, y) => {
    const along = ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy);
    const nearest = Math.min(1, Math.max(0, along));
    return start(x - nearest * dx, y - nearest * dy);
  };
}

/** A PNG of these layers, on white. SVG is no use here: the server turns its reader off. */
export async function paint(
  width: number,
  height: number,
  layers: Layer[],
): Promise<Uint8Array<ArrayBuffer>> {
  const pixels = Buffer.alloc(width * height * 3, 255);
  const unit = height / 100;
  for (let y = 0; y < height; y += 1) {
    for (const [colour, outline] of layers) {
      for (let x = 0; x < width; x += 1) {
        const distance = outline(x / unit, y / unit) * unit;
        if (distance > 1) x += Math.floor(distance) - 1;
        else blend(pixels, (y * width + x) * 3, colour, Math.min(1, 1 - distance));
      }
    }
  }
  const png = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
  return new Uint8Array(png);
}

function blend(pixels: Buffer, at: number, colour: number, cover: number): void {
  for (let channel = 0; channel < 3; channel += 1) {
    const ink = (colour >> (16 - 8 * channel)) & 0xff;
    pixels[at + channel] = ink * cover + (pixels[at + channel] ?? 0) * (1 - cover);
  }
}
