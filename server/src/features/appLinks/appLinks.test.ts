import { worldForFile } from '@league/test/support/worldForFile.ts';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { readSettings } from '../../settings.ts';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';
const fingerprint = (byte) => Array(32).fill(byte).join(':');

const settings = {
  APP_ID: 'com.example.league',
  APPLE_TEAM_ID: 'A1B2C3D4E5',
  ANDROID_CERT_FINGERPRINTS: `${fingerprint('1a')}, ${fingerprint('2B')}`,
};
const withApps = supertest((await worldForFile({ settings })).url);
const withoutApps = supertest((await worldForFile()).url);

test('iOS is told to open invite links, and no others, in the app', async () => {
  const { body } = await withApps.get(APPLE).expect('Content-Type', /^application\/json/);
  expect(body.applinks.details).toEqual([
    { appIDs: ['A1B2C3D4E5.com.example.league'], components: [{ '/': '/join/*' }] },
  ]);
});

test('Android is told each certificate that may sign the app', async () => {
  const { body } = await withApps.get(ANDROID).expect('Content-Type', /^application\/json/);
  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.example.league',
    sha256_cert_fingerprints: [fingerprint('1A'), fingerprint('2B')],
  });
});

test.each([APPLE, ANDROID])('a server with no phone app has no %s', async (path) => {
  await withoutApps.get(path).accept('text/html').expect(404);
});

test.each(Object.keys(settings))('a mistyped %s is named at startup', (name) => {
  expect(() => readSettings({ [name]: '14:6D' })).toThrow(`${name}: must`);
});
