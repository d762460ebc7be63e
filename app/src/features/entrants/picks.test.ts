import { expect, test } from 'vitest';
import { withEveryone, withToggled } from './picks.ts';

const people = (ids) => [...ids].map((id) => ({ id }));
const ticking = (ids, size) =>
  people(ids).reduce((picks, person) => withToggled(picks, person, size), []);
const named = (picks) => picks.map((pick) => pick.map(({ id }) => id).join('')).join(' ');

test('every two ticks make a pair', () => {
  expect(named(ticking('ABCDE', 2))).toBe('AB CD E');
});

test('unticking one of a pair leaves the other pairs alone, and the next tick fills the gap', () => {
  expect(named(ticking('ABCDB', 2))).toBe('A CD');
  expect(named(ticking('ABCDBE', 2))).toBe('AE CD');
});

test('selecting everyone keeps the order of those already ticked', () => {
  expect(named(withEveryone(ticking('CA', 1), people('ABCD')))).toBe('C A B D');
});
