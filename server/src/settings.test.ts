import { expect, test } from 'vitest';
import { readProductionSettings, readSettings } from './settings.ts';

test('starting without settings names every one that is missing', () => {
  const start = () => readProductionSettings({ SMTP_URL: '' });
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM'])
    expect(start).toThrow(`${name}: is missing`);
});

test('a wrong setting is named, and its value is not repeated', () => {
  const start = () =>
    readSettings({ DATABASE_URL: 'mysql://me:secret@db', PUBLIC_URL: 'https://a.example' });
  expect(start).toThrow('DATABASE_URL: must look like');
  expect(start).not.toThrow('secret');
});

test('a slash at the end of the public address makes no difference', () => {
  expect(
    readSettings({ DATABASE_URL: 'postgres://db', PUBLIC_URL: 'https://a.example/' }).PUBLIC_URL,
  ).toBe('https://a.example');
});

test('a Stripe key is refused without the secret that checks its webhooks', () => {
  expect(() => readProductionSettings({ STRIPE_SECRET_KEY: 'sk_example' })).toThrow(
    'STRIPE_WEBHOOK_SECRET: is needed',
  );
});
