import { worldForFile } from '@league/test/support/worldForFile.ts';
import supertest from 'supertest';
import { expect, test } from 'vitest';

const world = await worldForFile({
  settings: {
    PUBLIC_URL: 'https://league.example.com',
    EXPO_PUBLIC_SENTRY_DSN: 'https://key@crashes.example.com/1',
  },
});

test.each(['/health', '/me', '/join/ABCDEFGH'])(
  'the reply to %s lets only our own scripts run, and talk only to us and our crash reports',
  async (path) => {
    const { headers } = await supertest(world.url).get(path).accept('html');
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "connect-src 'self' blob: data: https://crashes.example.com",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  },
);
