import { games } from '@league/dev/actors/games.ts';
import { playMatch } from '@league/dev/actors/playMatch.ts';
import { seededRandom } from '@league/dev/actors/seededRandom.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, formOf, isProvisional, rateHistory, ratingOf } from '../index.ts';
import { SPORTS, strongestFirst } from '../index.ts';

const SQUASH = { sport: 'squash', scoring: 'par11' };
const DAY = '2027-01-04';
const EASY = '11-4 11-5 11-3';
const PLAYERS = [...'abcdef'];

const result = (a, b, score, more = {}) => ({
  sideA: [...a],
  sideB: [...b],
  games: games(score),
  playedOn: DAY,
  ...more,
});
const ratingAfter = (results, id) => ratingOf(rateHistory(SQUASH, results).skills.get(id));

const anyHistory = fc
  .tuple(
    fc.constantFrom(...SPORTS),
    fc.array(fc.tuple(fc.shuffledSubarray(PLAYERS, { minLength: 4 }), fc.constantFrom(1, 2)), {
      minLength: 1,
    }),
    fc.nat().map(seededRandom),
  )
  .map(([sport, meetings, random]) => {
    const format = { sport, scoring: 'standard' };
    const results = meetings.map(([ids, size], index) => ({
      sideA: ids.slice(0, size),
      sideB: ids.slice(size, 2 * size),
      games: playMatch(format, random),
      playedOn: addDays(DAY, 9 * index),
    }));
    return { format, results };
  });

test('which side is called A changes no rating, and the two chances add up to one', async () => {
  await fc.assert(
    fc.property(anyHistory, ({ format, results }) => {
      const swapped = results.map((one) => ({
        ...one,
        sideA: one.sideB,
        sideB: one.sideA,
        games: one.games.map(({ a, b }) => ({ a: b, b: a })),
      }));
      const [rated, mirrored] = [rateHistory(format, results), rateHistory(format, swapped)];
      rated.chances.forEach((chance, at) =>
        expect(chance + mirrored.chances[at]).toBeCloseTo(1, 9),
      );
      for (const [id, { level }] of rated.skills)
        expect(mirrored.skills.get(id).level).toBeCloseTo(level, 9);
    }),
  );
});

test('going on from any point of a history gives the same as rating all of it', async () => {
  await fc.assert(
    fc.property(anyHistory, fc.nat(10), ({ format, results }, cut) => {
      const { skills } = rateHistory(format, results.slice(0, cut));
      expect(rateHistory(format, results.slice(cut), skills).skills).toEqual(
        rateHistory(format, results).skills,
      );
    }),
  );
});

test("a match's chance doesn't depend on its own score", async () => {
  await fc.assert(
    fc.property(anyHistory, fc.nat().map(seededRandom), ({ format, results }, random) => {
      const replayed = results.with(-1, { ...results.at(-1), games: playMatch(format, random) });
      expect(rateHistory(format, replayed).chances).toEqual(rateHistory(format, results).chances);
    }),
  );
});

test('a close loss to a stronger player raises a rating, and a heavy one lowers it', () => {
  const past = [result('a', 'b', EASY), result('a', 'b', EASY)];
  const after = (score) => ratingAfter([...past, result('a', 'b', score)], 'b');
  expect(after('11-9 9-11 12-10 11-9')).toBeGreaterThan(ratingAfter(past, 'b'));
  expect(after('11-0 11-1 11-0')).toBeLessThan(ratingAfter(past, 'b'));
});

test.each([
  ['walkover', ''],
  ['retired', '11-2 5-0'],
])('a match that ends as %s moves nobody', (outcome, score) => {
  const conceded = result('a', 'b', score, { outcome, concededBy: 'B' });
  expect(rateHistory(SQUASH, [conceded]).skills.size).toBe(0);
});

test('a rating is provisional until there are a few results behind it', () => {
  const { steps } = rateHistory(SQUASH, Array(6).fill(result('a', 'b', EASY)));
  expect(steps.map(([step]) => isProvisional(step))).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
  ]);
});

test("a club night's match counts for less than a full one, and a draw brings the sides closer", () => {
  const level = Array(6).fill(result('a', 'b', '11-9 9-11 11-9 7-11 11-9'));
  const night = (score) => result('a', 'b', score, { format: { ...SQUASH, pointsTotal: 16 } });
  const gain = (last) => ratingAfter([...level, last], 'a') - ratingAfter(level, 'a');
  expect(gain(night('11-5'))).toBeGreaterThan(0);
  expect(gain(night('11-5'))).toBeLessThan(gain(result('a', 'b', '11-5 11-5 11-5')) / 2);

  const ahead = [result('a', 'b', EASY)];
  expect(ratingAfter([...ahead, night('8-8')], 'a')).toBeLessThan(ratingAfter(ahead, 'a'));
});

test('doubles alone put players in their true order', () => {
  const random = seededRandom(8);
  const strength = (side) => side.reduce((sum, id) => sum - PLAYERS.indexOf(id), 0);
  const results = Array.from({ length: 200 }, () => {
    const waiting = [...PLAYERS];
    const ids = PLAYERS.flatMap(() => waiting.splice(Math.floor(random() * waiting.length), 1));
    const [sideA, sideB] = [ids.slice(0, 2), ids.slice(2, 4)];
    const edge = 0.5 + 0.03 * (strength(sideA) - strength(sideB));
    return { sideA, sideB, games: playMatch(SQUASH, random, edge), playedOn: DAY };
  });
  const entrants = [...'zfedycba'].map((id) => ({ memberIds: [id] }));
  const seeded = strongestFirst(entrants, rateHistory(SQUASH, results).skills);
  expect(seeded.flatMap(({ memberIds }) => memberIds).join('')).toBe('abcdefzy');
});

test('a partner of many wins is better than one of a single win, and one of none is left out', () => {
  const alongside = (partnerId, verdicts) =>
    verdicts.split(' ').map((verdict) => ({ verdict, partnerId, opponentIds: ['x', 'y'] }));
  const appearances = [
    ...alongside('b', 'won'),
    ...alongside('c', 'won won won won won lost'),
    ...alongside('d', 'drawn'),
  ];
  expect(formOf(appearances, 'x')).toEqual({
    recent: ['won', 'won', 'won', 'lost', 'drawn'],
    againstViewer: { won: 6, drawn: 1, lost: 1 },
    bestPartners: [
      { id: 'c', played: 6, won: 5 },
      { id: 'b', played: 1, won: 1 },
    ],
  });
});
