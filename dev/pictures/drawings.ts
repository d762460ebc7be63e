import { below, disc, everywhere, paint, stroke, type Layer } from './paint.ts';

type Drawing = Promise<Uint8Array<ArrayBuffer>>;

const SKIN = [0xc68a5b, 0x7a4a2e, 0xf3c9a8, 0xe8b48f, 0xedc39a];
const HAIR = [0x241a17, 0x15110f, 0xc9973f, 0x6b4226, 0x1d1d24, 0xa8481f, 0x2e2320];
const SHIRT = [0xd1495b, 0x2f6690, 0x0b6b47, 0xedae49];
const WALL = [0xfbe3c9, 0xcfe6f2, 0xdcefd8, 0xe6dcf3, 0xf8d9dc, 0xd5efe9];

const nth = (colours: number[], index: number): number => colours[index % colours.length] ?? 0;

/** Head and shoulders. Each `look` is a different person. */
export function drawPortrait(look: number): Drawing {
  const [skin, hair] = [nth(SKIN, look), nth(HAIR, look)];
  return paint(240, 240, [
    [nth(WALL, look), everywhere],
    [hair, stroke(50, 39, 50, look % 2 === 0 ? 56 : 40, 23)],
    [nth(SHIRT, look), disc(50, 112, 38)],
    [skin, stroke(50, 60, 50, 75, 8)],
    [skin, stroke(50, 45, 50, 50, 18)],
    [hair, stroke(39, 29, 58, 26, 6)],
    [0x241a17, disc(43, 46, 1.8)],
    [0x241a17, disc(57, 46, 1.8)],
    [0xffffff, stroke(46, 57, 54, 57, 1.8)],
  ]);
}

/** A rally on a squash court. */
export function drawCourt(look: number): Drawing {
  const lines = [12, 42, 60].map((y): Layer => [0xc8322b, stroke(0, y, 150, y, 0.6)]);
  return paint(900, 600, [
    [0xf4f1ea, everywhere],
    [0xe0b77e, below(68)],
    ...lines,
    [0xc8322b, stroke(0, 82, 150, 82, 0.6)],
    [0xc8322b, stroke(75, 82, 75, 100, 0.7)],
    ...player(42 + look * 3, look, 1),
    ...player(116 - look * 2, look + 1, -1),
    [0x15110f, disc(78, 28, 1.3)],
  ]);
}

function player(x: number, look: number, facing: 1 | -1): Layer[] {
  const skin = nth(SKIN, look);
  const ahead = (distance: number): number => x + facing * distance;
  return [
    [0x24303a, stroke(ahead(14), 47, ahead(20), 37, 0.6)],
    [0x24303a, disc(ahead(22), 33, 5.5)],
    [0xffffff, disc(ahead(22), 33, 4.5)],
    [skin, stroke(x, 68, ahead(12), 90, 2.4)],
    [skin, stroke(x, 68, ahead(-11), 91, 2.4)],
    [skin, stroke(ahead(3), 51, ahead(14), 47, 1.8)],
    [skin, stroke(x, 50, ahead(-12), 60, 1.8)],
    [0x24303a, disc(x, 68, 6)],
    [nth(SHIRT, look), stroke(ahead(2), 52, x, 63, 6)],
    [nth(HAIR, look), disc(ahead(2), 38.5, 5.2)],
    [skin, disc(ahead(3.5), 40, 4.4)],
  ];
}

const LOGOS = {
  hills: [
    [0xedae49, disc(122, 26, 14)],
    [0x0b6b47, stroke(14, 84, 56, 24, 8)],
    [0x0b6b47, stroke(56, 24, 98, 84, 8)],
    [0x5aa576, stroke(114, 58, 134, 84, 8)],
  ],
  rings: [
    [0x2f6690, disc(54, 50, 42)],
    [0xd1495b, disc(106, 50, 42)],
    [0xffffff, disc(106, 50, 28)],
    [0xffffff, disc(42, 50, 14)],
  ],
  stripes: [
    [0xa8481f, stroke(26, 82, 56, 18, 11)],
    [0xe07b39, stroke(64, 82, 94, 18, 11)],
    [0xedae49, stroke(102, 82, 132, 18, 11)],
  ],
} satisfies Record<string, Layer[]>;

export function drawLogo(mark: keyof typeof LOGOS): Drawing {
  return paint(320, 200, LOGOS[mark]);
}
