import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkOutcome, checkScore, nightStandings, withAverages, shareOf } from '../index.ts';

const TO_24 = { sport: 'padel', scoring: 'standard', pointsTotal: 24 } as const;
const result = (one, other, points) => ({
  sideA: [one],
  sideB: [other],
  games: [shareOf(24, 'A', points)],
});
const times = (count, one) => Array.from({ length: count }, () => one);
const points = fc.integer({ min: 0, max: 24 });

test('a score is any two whole numbers that add up to the total, and may be level', async () => {
  const figure = fc.integer({ min: -2, max: 26 });
  await fc.assert(
    fc.property(figure, fc.integer({ min: -1, max: 1 }), (a, slip) => {
      const isLegal = slip === 0 && a >= 0 && a <= 24;
      expect(checkScore(TO_24, [{ a, b: 24 - a + slip }]).ok).toBe(isLegal);
    }),
  );
  expect(checkScore(TO_24, [{ a: 12, b: 12 }])).toEqual({ ok: true, winner: null });
  expect(checkScore(TO_24, times(2, { a: 12, b: 12 }))).toMatchObject({ ok: false, game: 2 });
  expect(checkOutcome(TO_24, { games: [], outcome: 'walkover', concededBy: 'A' }).ok).toBe(false);
});

test('the same scores earn the same rank in fewer rounds, down to half as many', async () => {
  await fc.assert(
    fc.property(points, fc.integer({ min: 4, max: 8 }), (scored, played) => {
      const table = nightStandings(
        TO_24,
        ['all', 'some'],
        [...times(8, result('all', 'x', scored)), ...times(played, result('some', 'x', scored))],
      );
      expect(table.map(({ rank }) => rank)).toEqual([1, 1]);
    }),
  );
});

test("one lucky match doesn't win the night", () => {
  const results = [...times(6, result('steady', 'x', 16)), result('lucky', 'x', 21)];
  expect(nightStandings(TO_24, ['new', 'lucky', 'steady'], results)).toMatchObject([
    { id: 'steady', average: 16, points: 96 },
    { id: 'lucky', average: 15, points: 21, madeUp: 2 },
    { id: 'new', rank: 3 },
  ]);
});

test('a draw is neither won nor lost, and level players are split by their share of wins', () => {
  const results = [result('draws', 'x', 12), result('wins', 'x', 14), result('wins', 'x', 10)];
  expect(nightStandings(TO_24, ['draws', 'wins'], results)).toMatchObject([
    { id: 'wins', rank: 1, won: 1, lost: 1 },
    { id: 'draws', rank: 2, won: 0, lost: 0, played: 1 },
  ]);
});

test('every point is counted once, in whatever order the scores come', async () => {
  const ids = [...'abcde'];
  const anyResult = fc
    .tuple(fc.shuffledSubarray(ids, { minLength: 2, maxLength: 2 }), points)
    .map(([[one, other], scored]) => result(one, other, scored));
  await fc.assert(
    fc.property(fc.array(anyResult), (results) => {
      const table = nightStandings(TO_24, ids, results);
      expect(table.reduce((sum, row) => sum + row.points, 0)).toBe(24 * results.length);
      expect(nightStandings(TO_24, ids, results.toReversed())).toEqual(table);
    }),
  );
});

test("one match is under half of the busiest player's three, so it is made up", () => {
  const [lucky] = withAverages(24, [
    { points: 22, played: 1 },
    { points: 54, played: 3 },
  ]);
  expect(lucky).toMatchObject({ madeUp: 1, average: 17 });
});
