import { expect, test } from 'vitest';
import { dayIn, isDay } from './index.ts';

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
