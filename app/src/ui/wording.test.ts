import { expect, test } from 'vitest';
import { nameDay, nameDeadline, nameInstant, ordinal } from './wording';

const today = '2027-06-10';

test('days read as people say them', () => {
  const names = ['2027-06-09', '2027-06-11', '2027-06-19', '2026-12-25'].map((day) =>
    nameDay(day, today),
  );
  expect(names).toEqual(['Yesterday', 'Tomorrow', 'Sat 19 Jun', '25 Dec 2026']);
});

test('a deadline counts down once it is near', () => {
  const names = ['2027-06-09', today, '2027-06-13', '2027-07-31'].map((day) =>
    nameDeadline(day, today),
  );
  expect(names).toEqual(['Overdue', 'Last day', '3 days left', 'By Sat 31 Jul']);
});

test("a time is shown on the club's clock", () => {
  expect(
    nameInstant('2027-06-10T18:30:00Z', 'Europe/London', new Date('2027-06-10T09:00:00Z')),
  ).toBe('Tonight 19:30');
});

test('places take the right ending', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 21st 113th',
  );
});
