import { expect, test } from 'vitest';
import { returnLeg, roundRobin } from './roundRobin.ts';

const sizes = Array.from({ length: 63 }, (_, index) => index + 2);

test.each(sizes)('%i entrants meet once each, with even sides and even byes', (size) => {
  const ids = Array.from({ length: size }, (_, index) => `p${index}`);
  const rounds = roundRobin(ids);
  const fixtures = rounds.flatMap(({ matches }) => matches);
  const meetings = new Set(fixtures.map(({ sideA, sideB }) => [...sideA, ...sideB].sort().join()));

  expect(fixtures).toHaveLength((size * (size - 1)) / 2);
  expect(meetings.size).toBe(fixtures.length);
  expect(rounds.flatMap(({ resting }) => resting).sort()).toEqual(size % 2 ? ids.toSorted() : []);
  for (const { matches, resting } of rounds) {
    const present = [...matches.flatMap(({ sideA, sideB }) => [...sideA, ...sideB]), ...resting];
    expect(present.sort().join()).toBe(ids.toSorted().join());
  }
  for (const id of ids) {
    const sides = fixtures
      .map(({ sideA, sideB }) => (sideA[0] === id ? 'A' : sideB[0] === id ? 'B' : ''))
      .join('');
    expect(Math.abs(2 * sides.replaceAll('B', '').length - sides.length)).toBeLessThanOrEqual(1);
    expect(sides).not.toMatch(/AAA|BBB/);
  }
});

test('one entrant has nobody to play', () => {
  expect(roundRobin(['A'])).toEqual([]);
});

test('a return leg swaps the sides', () => {
  expect(returnLeg(roundRobin(['A', 'B']))[0].matches).toEqual([{ sideA: ['B'], sideB: ['A'] }]);
});
