import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { keyOfMeeting, keyOfSide, nextRound, PAIRINGS, playersIn } from '../index.ts';

const idsOf = (size) => Array.from({ length: size }, (_, at) => `p${at}`);
const hereIn = ({ matches, resting }) => [...matches.flatMap(playersIn), ...resting];
const matchesOf = (rounds) => rounds.flatMap(({ matches }) => matches);
const partnersIn = (rounds) =>
  matchesOf(rounds).flatMap(({ sideA, sideB }) => [sideA, sideB].map(keyOfSide));
const restsOf = (rounds, id) => rounds.filter(({ resting }) => resting.includes(id)).length;
const spread = (counts) => Math.max(...counts) - Math.min(...counts);

/** Before each round, each of its `moves` arrives if they are away and leaves if they are here. */
function playNight({ pairing = PAIRINGS[0], size, courts, sideSize = 2, moves }) {
  let present = idsOf(size);
  const rounds = [];
  for (const movers of moves) {
    for (const id of movers) {
      if (!present.includes(id)) present = [...present, id];
      else if (present.length > 4) present = present.filter((other) => other !== id);
    }
    const night = { present, ranked: present, courts, sideSize, earlier: rounds };
    const round = nextRound(pairing, night);
    expect(hereIn(round).toSorted()).toEqual(present.toSorted());
    expect(round.matches.length).toBe(Math.min(courts, Math.floor(present.length / sideSize / 2)));
    rounds.push(round);
  }
  return rounds;
}

const steady = (rounds) => Array.from({ length: rounds }, () => []);

function onAnyNight(holds) {
  const night = fc.record({
    pairing: fc.constantFrom(...PAIRINGS),
    size: fc.integer({ min: 4, max: 20 }),
    courts: fc.integer({ min: 1, max: 5 }),
    sideSize: fc.constantFrom(1, 2),
    moves: fc.array(fc.array(fc.constantFrom(...idsOf(24)), { maxLength: 2 }), {
      minLength: 4,
      maxLength: 12,
    }),
  });
  return fc.assert(
    fc.property(night, (settings) => {
      const rounds = playNight(settings);
      rounds.forEach((round, index) => holds(round, rounds.slice(0, index + 1)));
    }),
  );
}

test('whoever comes and goes, the rests of those here throughout differ by one at most', async () => {
  await onAnyNight((round, soFar) => {
    const stayers = hereIn(round).filter((id) => soFar.every((one) => hereIn(one).includes(id)));
    expect(spread(stayers.map((id) => restsOf(soFar, id)))).toBeLessThanOrEqual(1);
  });
});

test('an arrival is neither made to catch up on rests nor let off them', async () => {
  await onAnyNight((round, soFar) => {
    for (const id of hereIn(round)) {
      const since = soFar.slice(soFar.findLastIndex((one) => !hereIn(one).includes(id)) + 1);
      const company = hereIn(round).filter((who) =>
        since.every((one) => hereIn(one).includes(who)),
      );
      // One may be a rest ahead when the spell begins, and a rest behind when it ends.
      expect(spread(company.map((who) => restsOf(since, who)))).toBeLessThanOrEqual(2);
    }
  });
});

test('14 on 3 courts never repeat a partner and rest evenly, whenever one comes and one goes', async () => {
  const round = fc.integer({ min: 1, max: 7 });
  await fc.assert(
    fc.property(round, round, fc.constantFrom(...idsOf(13)), (comes, goes, leaver) => {
      const moves = steady(8);
      moves[comes].push('late');
      moves[goes].push(leaver);
      const rounds = playNight({ size: 13, courts: 3, moves });
      expect(new Set(partnersIn(rounds)).size).toBe(8 * 6);
      expect(rounds[comes].resting).not.toContain('late');
      expect(spread(hereIn(rounds[7]).map((id) => restsOf(rounds, id)))).toBeLessThanOrEqual(1);
    }),
    { numRuns: 40 },
  );
});

test.each([4, 5, 8, 9, 12, 13, 16, 17, 24])(
  'a full americano of %i has every pair once',
  (size) => {
    const rounds = playNight({ size, courts: 6, moves: steady(size - 1 + (size % 2)) });
    expect(new Set(partnersIn(rounds)).size).toBe((size * (size - 1)) / 2);
  },
);

test.each([4, 5, 8, 11])('a full singles americano of %i has every match once', (size) => {
  const rounds = playNight({ size, courts: 6, sideSize: 1, moves: steady(size - 1 + (size % 2)) });
  expect(new Set(matchesOf(rounds).map(keyOfMeeting)).size).toBe((size * (size - 1)) / 2);
});

test('nobody has a partner twice before they could have had half of the room', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 6, max: 24 }), fc.integer({ min: 1, max: 6 }), (size, courts) => {
      const partners = partnersIn(playNight({ size, courts, moves: steady(Math.floor(size / 2)) }));
      expect(new Set(partners).size).toBe(partners.length);
    }),
    { numRuns: 40 },
  );
});

test('when half sit out each round, the two halves still mix', () => {
  const rounds = playNight({ size: 8, courts: 1, moves: steady(8) });
  const courts = matchesOf(rounds).map(playersIn);
  for (const id of idsOf(8))
    expect(new Set(courts.filter((court) => court.includes(id)).flat()).size).toBeGreaterThan(6);
});

test('a mexicano fills the courts down the table, first and fourth against second and third', () => {
  const present = [...'abcdefghi'];
  const night = { present, ranked: [...'hgifedcba'], courts: 2, sideSize: 2, earlier: [] } as const;
  expect(nextRound('mexicano', night)).toEqual({
    matches: [
      { sideA: ['h', 'e'], sideB: ['g', 'f'] },
      { sideA: ['d', 'a'], sideB: ['c', 'b'] },
    ],
    resting: ['i'],
  });
});
