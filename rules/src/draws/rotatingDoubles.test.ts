import { expect, test } from 'vitest';
import { drawCycles, playersIn, ROTATING_PAIRS, rotatingDoubles } from '../index.ts';

const sizes = Array.from({ length: 61 }, (_, index) => index + 4);
const idsOf = (size) => Array.from({ length: size }, (_, index) => `p${index}`);
const nameOf = (pair) => pair.toSorted().join();
const pairsOf = (ids) => ids.flatMap((id, at) => ids.slice(at + 1).map((b) => nameOf([id, b])));
const partnersIn = (matches) => matches.flatMap(({ sideA, sideB }) => [sideA, sideB].map(nameOf));

function rangeOf(keys, occurrences) {
  const groups = Map.groupBy(occurrences, (key) => key);
  const counts = keys.map((key) => groups.get(key)?.length ?? 0);
  return { least: Math.min(...counts), most: Math.max(...counts) };
}

test.each(sizes)('%i players partner once each, with fair opponents and rests', (size) => {
  const ids = idsOf(size);
  const pairs = pairsOf(ids);
  const rounds = rotatingDoubles(ids);
  const fixtures = rounds.flatMap(({ matches }) => matches);

  expect(partnersIn(fixtures)).toHaveLength(pairs.length - (pairs.length % 2));
  expect(new Set(partnersIn(fixtures)).size).toBe(fixtures.length * 2);

  const opposed = rangeOf(
    pairs,
    fixtures.flatMap(({ sideA, sideB }) => sideA.flatMap((a) => sideB.map((b) => nameOf([a, b])))),
  );
  expect(opposed.least).toBeGreaterThanOrEqual(1);
  expect(opposed.most).toBeLessThanOrEqual(3);

  const rests = rangeOf(
    ids,
    rounds.flatMap(({ resting }) => resting),
  );
  expect(rests.most - rests.least).toBeLessThanOrEqual(1);
  expect(rounds).toHaveLength(Math.ceil(fixtures.length / Math.floor(size / 4)));
  for (const { matches, resting } of rounds) {
    expect(nameOf([...matches.flatMap(playersIn), ...resting])).toBe(nameOf(ids));
  }
});

test.each(sizes.filter((size) => size % 4 >= 2))(
  'the pair left over among %i players plays first in the next cycle',
  (size) => {
    const ids = idsOf(size);
    const cycles = Map.groupBy(drawCycles(ROTATING_PAIRS, ids, 3), ({ cycle }) => cycle);
    for (const cycle of [1, 2]) {
      const used = new Set(partnersIn(cycles.get(cycle)));
      const [opening] = partnersIn(cycles.get(cycle + 1));
      expect(pairsOf(ids).filter((pair) => !used.has(pair))).toEqual([opening]);
    }
  },
);

test.each([6, 7, 10])('%i players take turns to be left over', (size) => {
  for (let cycles = 1; cycles <= size; cycles += 1) {
    const matches = drawCycles(ROTATING_PAIRS, idsOf(size), cycles);
    const played = rangeOf(idsOf(size), matches.flatMap(playersIn));
    expect(played.most - played.least).toBeLessThanOrEqual(1);
  }
});

test('three players make no doubles', () => {
  expect(rotatingDoubles(idsOf(3))).toEqual([]);
});
