import { games } from '@league/dev/actors/games.ts';
import { playMatch } from '@league/dev/actors/playMatch.ts';
import { seededRandom } from '@league/dev/actors/seededRandom.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, BEST_OF, checkScore, daysUntilRematch, roundRobin } from './index.ts';
import { scoringsOf, SPORTS, standings, summarise, usualPoints } from './index.ts';

const variants = SPORTS.flatMap((sport) =>
  scoringsOf(sport).flatMap((scoring) => BEST_OF.map((bestOf) => ({ sport, scoring, bestOf }))),
);
const anyFormat = fc.constantFrom(...variants);
const anyRandom = fc.nat().map(seededRandom);
const anyAward = fc.record({ winner: fc.nat(99), loser: fc.nat(99) });

test('a match of any length ends at the deciding game, no sooner and no later', async () => {
  await fc.assert(
    fc.property(anyFormat, anyRandom, (format, random) => {
      const played = playMatch(format, random);
      const { won } = summarise(format, { games: played });
      expect(Math.max(won.a, won.b)).toBe((format.bestOf + 1) / 2);
      expect(checkScore(format, played.slice(0, -1)).reason).toBe('match not finished');
      expect(checkScore(format, [...played, played[0]]).game).toBe(played.length + 1);
    }),
  );
});

test.each([
  ['15-13', true],
  ['16-14', true],
  ['21-19', true],
  ['21-20', true],
  ['15-14', false],
  ['21-18', false],
  ['22-20', false],
])('in badminton to 15, whether %s ends a game is %s', (score, ok) => {
  const format = { sport: 'badminton', scoring: 'par15', bestOf: 1 };
  expect(checkScore(format, games(score)).ok).toBe(ok);
});

test('a match tie-break replaces only a deciding set, and never the only one', () => {
  const isLegal = (bestOf, score) =>
    checkScore({ sport: 'tennis', scoring: 'standard', bestOf }, games(score)).ok;
  expect(isLegal(5, '6-4 4-6 6-4 4-6 10-8')).toBe(true);
  expect(isLegal(5, '6-4 4-6 10-8 6-4')).toBe(false);
  expect(isLegal(1, '10-8')).toBe(false);
});

test('the usual points are 3 for a win and 1 for a loss, plus 1 a game up to 2', () => {
  const read = (bestOf) =>
    usualPoints({ sport: 'squash', scoring: 'par11', bestOf })
      .played.map(({ winner, loser }) => `${winner}-${loser}`)
      .join(' ');
  expect(BEST_OF.map(read)).toEqual(['4-1', '5-1 5-2', '5-1 5-2 5-3']);
});

test("everyone's points are the sum of what the points table gives for their scores", async () => {
  const ids = ['A', 'B', 'C', 'D'];
  const awards = fc.tuple(anyAward, anyAward, anyAward);
  await fc.assert(
    fc.property(anyFormat, awards, anyAward, anyRandom, (format, played, walkover, random) => {
      const expected = { A: 0, B: 0, C: 0, D: 0 };
      const results = roundRobin(ids)
        .flatMap(({ matches }) => matches)
        .map(({ sideA, sideB }) => {
          const score = random() < 0.2 ? [] : playMatch(format, random);
          const a = score.filter((game) => game.a > game.b).length;
          const b = score.length - a;
          const award = score.length === 0 ? walkover : played[Math.min(a, b)];
          expected[sideA[0]] += a >= b ? award.winner : award.loser;
          expected[sideB[0]] += a >= b ? award.loser : award.winner;
          const conceded = score.length === 0 && { outcome: 'walkover', concededBy: 'B' };
          return { sideA, sideB, games: score, ...conceded };
        });
      const table = standings({ ...format, pointsTable: { played, walkover } }, ids, results);
      expect(Object.fromEntries(table.map(({ id, points }) => [id, points]))).toEqual(expected);
    }),
  );
});

test('the wait for a rematch runs down a day at a time, and then stays over', async () => {
  await fc.assert(
    fc.property(fc.nat(90), fc.nat(400), (rematchDays, daysSince) => {
      const wait = daysUntilRematch(
        { rematchDays },
        '2027-03-20',
        addDays('2027-03-20', daysSince),
      );
      expect(wait + daysSince).toBe(Math.max(rematchDays, daysSince));
    }),
  );
});
