import { expect, test } from 'vitest';
import { nextDates } from './nextDates.ts';

test.each([
  ['a month', '2027-01-01', '2027-01-31', '2027-02-03', '2027-02-01', '2027-02-28'],
  ['two months', '2027-11-01', '2027-12-31', '2027-12-31', '2028-01-01', '2028-02-29'],
  ['four weeks', '2027-01-04', '2027-01-31', '2027-02-01', '2027-02-01', '2027-02-28'],
  ['one closed late', '2027-01-04', '2027-01-31', '2027-03-10', '2027-03-10', '2027-04-06'],
  ['one closed early', '2027-01-04', '2027-01-31', '2027-01-11', '2027-01-11', '2027-02-07'],
  ['one with no end', '2027-01-04', null, '2027-02-09', '2027-02-09', null],
])('the period after %s is as long', (_, startDate, endDate, today, start, end) => {
  expect(nextDates({ startDate, endDate }, today)).toEqual({ startDate: start, endDate: end });
});
