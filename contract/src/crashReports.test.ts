import { expect, test } from 'vitest';
import { withoutContactData } from './crashReports.ts';

const sent = (value) =>
  withoutContactData({ exception: { values: [{ value }] } }).exception.values[0].value;

test.each([
  'invalid input syntax for type uuid: "Asha "Ace" Patel"',
  'Key (email)=(asha@example.com) already exists.',
  'Key (email, name)=(a@example.com, Asha Patel) already exists.',
  'Failing row contains (7, Asha Patel, null).',
  "Can't send mail - all recipients were rejected: 550 5.2.2 Asha Patel is over quota",
  `Unexpected token 'A', "Asha Patel" is not valid JSON`,
  "No mailbox for asha.o'patel@example.com",
  'Failed to fetch https://league.example/members?search=Asha',
  'No screen for /sign-in/asha%40example.com',
  'Could not ring +44 (0)7700 900123',
  'Too many from 203.0.113.77 and 2001:db8::77',
])('nothing personal is left of: %s', (message) => {
  expect(sent(message)).not.toMatch(/asha|patel|example|77/i);
  expect(sent(message).slice(0, 4)).toBe(message.slice(0, 4));
});

test('names from our own code stay, so that the fault can be found', () => {
  expect(sent('duplicate key value violates unique constraint "users_email_key"')).toContain(
    'users_email_key',
  );
  expect(sent("Cannot read properties of null (reading 'rows')")).toContain('reading rows');
});

test('a frame that names a page is dropped, and one in a script stays', () => {
  const frames = ['https://a.example/join/ABCD2345', 'app:///main.jsbundle', '/srv/main.ts'].map(
    (filename) => ({ filename }),
  );
  const report = withoutContactData({ exception: { values: [{ stacktrace: { frames } }] } });
  expect(report.exception.values[0].stacktrace.frames).toEqual(frames.slice(1));
});

test("a phone's name is dropped, and its model stays", () => {
  const report = withoutContactData({
    contexts: { device: { name: "Asha's iPhone", model: 'iPhone17,1' } },
  });
  expect(report.contexts.device).toEqual({ model: 'iPhone17,1' });
});
