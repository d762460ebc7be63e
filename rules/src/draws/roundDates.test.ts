import { expect, test } from 'vitest';
import { roundDates } from './roundDates.ts';

const may = (...days) => days.map((day) => `2027-05-${String(day).padStart(2, '0')}`);
const [first, second, twelfth, thirtieth] = may(1, 2, 12, 30);
const month = { startDate: first, endDate: thirtieth };
const openEnded = { startDate: first, endDate: null };

test('rounds share the dates evenly, and the last ends with the competition', () => {
  expect(roundDates(month, 3, [], first)).toEqual(may(10, 20, 30));
  expect(roundDates({ ...month, endDate: second }, 4, [], first)).toEqual(may(1, 1, 2, 2));
});

test('with no end date, rounds take a week each', () => {
  expect(roundDates(openEnded, 3, [], first)).toEqual(may(7, 14, 21));
  expect(roundDates(openEnded, 3, may(7, 14), twelfth)).toEqual(may(7, 14, 21));
});

test('drawing the same rounds again moves no date', () => {
  expect(roundDates(month, 3, may(10, 20, 30), twelfth)).toEqual(may(10, 20, 30));
});

test('added rounds share the days that are left, so that none starts overdue', () => {
  expect(roundDates(month, 6, may(10, 20, 30), twelfth)).toEqual(may(10, 15, 19, 23, 27, 30));
  expect(roundDates(openEnded, 2, may(7), twelfth)).toEqual(may(7, 18));
});
