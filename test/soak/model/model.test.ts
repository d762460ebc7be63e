import { games } from '@league/dev/actors/games.ts';
import { expect, test } from 'vitest';
import { ladderAfter } from './ladder.ts';
import { nightTableOf } from './night.ts';
import { tableOf } from './table.ts';

const score = (text) => ({ games: games(text), outcome: 'played', concededBy: null });
const tennis = (a, b, text) => ({
  rules: { sport: 'tennis' },
  sideA: [a],
  sideB: [b],
  result: score(text),
});
const table = (ids, matches) =>
  tableOf(
    ids.map((id) => ({ id, memberIds: [id] })),
    matches,
  ).map(({ rank, id, points }) => `${rank} ${id} ${points}`);

test('the model gives 5 points to 2 for a win by two sets to one', () => {
  expect(table(['B', 'A'], [tennis('A', 'B', '6-4 3-6 7-5')])).toEqual(['1 A 5', '2 B 2']);
});

test('the model splits a tie by head-to-head, and lets a circle of wins share a rank', () => {
  const wins = (...pairs) => pairs.map(([a, b]) => tennis(a, b, '6-0 6-0'));
  expect(table([...'ABCD'], wins('BA', 'AC', 'DB'))).toEqual(['1 B 6', '2 A 6', '3 D 5', '4 C 1']);
  expect(table([...'ABC'], wins('AB', 'BC', 'CA'))).toEqual(['1 A 6', '1 B 6', '1 C 6']);
});

test('the model makes up a latecomer with draws on a club night', () => {
  const entrants = [...'ABC'].map((id) => ({ id, memberIds: [id] }));
  const matches = [tennis('A', 'B', '20-4'), tennis('A', 'B', '18-6'), tennis('C', 'B', '24-0')];
  const rows = nightTableOf(24, entrants, matches);
  expect(rows.slice(0, 2).map(({ id, average }) => `${id} ${average}`)).toEqual(['A 19', 'C 18']);
});

test("the model gives a winning challenger the loser's rung, and a losing one nothing", () => {
  const joins = [...'ABCD'].map((entrantId) => ({ kind: 'join', entrantId }));
  const after = (text) =>
    ladderAfter([
      ...joins,
      { kind: 'challenge', entrantId: 'D', opponentId: 'B', result: score(text) },
    ]);
  expect(after('6-0 6-0').join('')).toBe('ADBC');
  expect(after('0-6 0-6').join('')).toBe('ABCD');
});
