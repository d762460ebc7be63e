import { expect, test } from 'vitest';
import { dayIn, isDay, roundDueOn } from './index.ts';

test('a London day ends at 23:00 UTC once the clocks have gone forward', () => {
  expect(dayIn('Europe/London', new Date('2027-03-28T22:59:00Z'))).toBe('2027-03-28');
  expect(dayIn('Europe/London', new Date('2027-03-28T23:00:00Z'))).toBe('2027-03-29');
});

test.each(['2027-02-29', '2027-13-01', '27-01-01', '2027-1-1', '0000-01-01'])(
  '%s is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test('rounds share the dates evenly, or take a week each when there is no end', () => {
  const due = (endDate) =>
    [1, 2, 3].map((round) => roundDueOn({ startDate: '2027-04-01', endDate }, round, 3));
  expect(due('2027-04-30')).toEqual(['2027-04-10', '2027-04-20', '2027-04-30']);
  expect(due('2027-04-01')).toEqual(['2027-04-01', '2027-04-01', '2027-04-01']);
  expect(due(null)).toEqual(['2027-04-07', '2027-04-14', '2027-04-21']);
});
