/** Fills as few boxes as `boxSize` allows, in seeding order. Higher boxes take any extra entrant. */
export function fillBoxes<Entrant>(seeded: readonly Entrant[], boxSize: number): Entrant[][] {
  const count = Math.ceil(seeded.length / boxSize);
  const smallest = Math.floor(seeded.length / count);
  const start = (box: number): number => box * smallest + Math.min(box, seeded.length % count);
  return Array.from({ length: count }, (_, box) => seeded.slice(start(box), start(box + 1)));
}
