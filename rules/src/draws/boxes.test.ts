import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fillBoxes } from './boxes.ts';

test('boxes are as few as fit, keep seeding order, and differ in size by one at most', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 4, max: 8 }), (count, size) => {
      const seeded = Array.from({ length: count }, (_, index) => index);
      const boxes = fillBoxes(seeded, size);
      const sizes = boxes.map((box) => box.length);
      expect(boxes.flat()).toEqual(seeded);
      expect((boxes.length - 1) * size).toBeLessThan(count);
      expect(Math.max(...sizes)).toBeLessThanOrEqual(Math.min(size, Math.min(...sizes) + 1));
    }),
  );
});
