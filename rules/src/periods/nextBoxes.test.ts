import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fillBoxes } from '../draws/boxes.ts';
import { movesIn } from './moves.ts';
import { claimOfNewcomer, claimsFrom, nextBoxes } from './nextBoxes.ts';

const players = (count, from = 0) =>
  Array.from({ length: count }, (_, index) => ({ id: from + index, points: 1 }));

const periods = fc
  .record({
    count: fc.integer({ min: 4, max: 90 }),
    boxSize: fc.integer({ min: 4, max: 8 }),
    fewest: fc.constantFrom(2, 4),
    placesMoved: fc.integer({ min: 1, max: 3 }),
    leavers: fc.array(fc.nat(89), { maxLength: 12 }),
    returningTo: fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 8 }),
    newcomers: fc.nat(12),
  })
  .map(({ count, placesMoved, leavers, returningTo, newcomers, ...limits }) => {
    const tables = fillBoxes(players(count), limits.boxSize);
    const claims = [
      ...claimsFrom(tables, placesMoved).filter(({ entrant }) => !leavers.includes(entrant.id)),
      ...returningTo.map((box, id) => ({ entrant: { id: 100 + id }, box, ground: 'returning' })),
      ...players(newcomers, 200).map(claimOfNewcomer),
    ];
    const boxes = nextBoxes(claims, limits);
    const boxOf = (player) =>
      boxes.findIndex((box) => box.some(({ entrant }) => entrant === player)) + 1;
    return { ...limits, tables, claims, boxes, boxOf };
  });

const always = (holds) => fc.assert(fc.property(periods, holds), { numRuns: 300 });

test('everyone is placed once, in even boxes that are big enough to play', () => {
  always(({ claims, boxes, boxOf, fewest, boxSize }) => {
    const sizes = boxes.map((box) => box.length);
    expect(boxes.flat()).toHaveLength(claims.length);
    expect(claims.map(({ entrant }) => boxOf(entrant))).not.toContain(0);
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(Math.min(fewest, claims.length));
    expect(Math.max(...sizes)).toBeLessThanOrEqual(Math.max(boxSize, 2 * fewest - 1));
  });
});

test('nobody is placed below someone who finished under them in their box', () => {
  always(({ tables, boxOf }) => {
    for (const table of tables) {
      const placed = table.map(boxOf).filter(Boolean);
      expect(placed).toEqual(placed.toSorted((one, other) => one - other));
    }
  });
});

test("a box's winner always goes up, however many come back above them", () => {
  always(({ tables, boxOf }) => {
    for (const [above, [winner]] of tables.entries())
      expect(boxOf(winner)).toBeLessThanOrEqual(Math.max(above, 1));
  });
});

test('newcomers start below everyone else', () => {
  always(({ boxes }) => {
    const isNew = boxes.flat().map(({ reason }) => Number(reason === 'new'));
    expect(isNew).toEqual(isNew.toSorted((one, other) => one - other));
  });
});

test('when nobody comes or goes, exactly the marked places move', () => {
  const sizes = [fc.integer({ min: 1, max: 16 }), fc.integer({ min: 4, max: 8 })];
  fc.assert(
    fc.property(...sizes, fc.integer({ min: 1, max: 3 }), (boxCount, boxSize, placesMoved) => {
      const claims = claimsFrom(fillBoxes(players(boxCount * boxSize), boxSize), placesMoved);
      const boxes = nextBoxes(claims, { boxSize, fewest: 2 });
      for (const { entrant, box, ground } of claims)
        expect(boxes[box - 1]).toContainEqual({ entrant, reason: ground });
    }),
  );
});

test("a leaver's gap spares the better of those who were going down", () => {
  const [, ...staying] = claimsFrom(fillBoxes(players(10), 5), 2);
  const boxes = nextBoxes([...staying, claimOfNewcomer({ id: 10 })], { boxSize: 5, fewest: 2 });
  expect(boxes.map((box) => box.map(({ entrant, reason }) => `${entrant.id} ${reason}`))).toEqual([
    ['1 stayed', '2 stayed', '5 promoted', '6 promoted', '3 filledGap'],
    ['4 relegated', '7 stayed', '8 stayed', '9 stayed', '10 new'],
  ]);
});

test.each([
  ['two go up and two go down', [9, 7, 5, 3, 1], ['up', 'up', null, 'down', 'down']],
  ['a box of three moves one each way', [9, 5, 1], ['up', null, 'down']],
  ['nobody goes up without a point', [3, 0, 0, 0], ['up', null, 'down', 'down']],
  ['an unplayed box stays as it is', [0, 0, 0, 0], [null, null, null, null]],
])('%s', (_, points, moves) => {
  const table = points.map((total) => ({ points: total }));
  expect(movesIn(table, { box: 2, boxCount: 3, placesMoved: 2 })).toEqual(moves);
});
