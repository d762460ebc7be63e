import { exec } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { emailOf, PASSWORD, takeCode } from '@league/dev/actors/index.ts';
import { chromiumLaunchOptions } from '../support/chromium.ts';
import { DEMO_DATA, STAND_INS, tracesOfDevIn } from '../support/devTraces.ts';
import { createInstallation } from '../support/installation.ts';
import { expect, test as journey } from '../support/journey.ts';
import { PROJECT_ROOT } from '../support/productionServer.ts';
import { enterWin } from '../support/scoring.ts';
import { waitUntilSaved } from '../support/signal.ts';

const IN_FRONT_OF_CAMERA = join(tmpdir(), `league-camera-${process.pid}.mjpeg`);

const test = journey.extend({
  // eslint-disable-next-line no-empty-pattern
  async world({}, provide) {
    const installation = await createInstallation();
    await installation
      .start({}, { command: 'npm start' })
      .then(provide)
      .finally(installation.remove);
  },
});

const chromium = chromiumLaunchOptions(
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${IN_FRONT_OF_CAMERA}`,
);
test.use({ launchOptions: chromium, serviceWorkers: 'allow' });

// In one worker, so that the build runs once, and only when these tests do.
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  test.setTimeout(600_000);
  // Blank, so that the app calls no real service that a developer's settings name.
  const env = { ...process.env, EXPO_PUBLIC_API_URL: '', EXPO_PUBLIC_SENTRY_DSN: '' };
  await promisify(exec)('npm run build:web', { cwd: PROJECT_ROOT, env });
});
test.afterAll(() => rm(IN_FRONT_OF_CAMERA, { force: true }));

async function signUp(world, phone, name) {
  await phone.tap('Create account');
  await phone.fill('Name', name);
  await phone.fill('Email', emailOf(name));
  await phone.fill('Password', PASSWORD);
  await phone.tap('Continue');
  await phone.fill('Code', await takeCode(world, emailOf(name)));
  return phone;
}

test('on a new installation, a club goes from sign-up to a confirmed result @production', async ({
  world,
  phoneOf,
}) => {
  const ruth = await signUp(world, await phoneOf(null), 'Ruth');
  await ruth.tap(/^Create club/);
  await ruth.fill('Club name', 'Harbour Rackets');
  await ruth.tap('Squash', 'checkbox');
  for (const button of [
    'Create club',
    'Start 30-day free trial',
    'Invite players',
    'Create invite',
  ])
    await ruth.tap(button);
  const invite = ruth.find('img', /^QR code for invite/);
  await invite.screenshot({ path: IN_FRONT_OF_CAMERA, type: 'jpeg' });
  for (const button of ['Close', 'Back']) await ruth.tap(button);

  const sam = await signUp(world, await phoneOf(null, { permissions: ['camera'] }), 'Sam');
  for (const button of [/^Join with code/, 'Scan QR code']) await sam.tap(button);
  await expect(sam.text('Waiting for admin approval')).toBeVisible();

  for (const button of ['1 person waiting to join', 'Approve Sam', 'Back', 'Start a competition'])
    await ruth.tap(button);
  await ruth.fill('Name', 'Spring Boxes');
  await ruth.tap('Create competition');
  for (const name of [/^Ruth/, /^Sam/]) await ruth.tap(name, 'checkbox');
  for (const button of ['Add 2 players', 'Generate fixtures']) await ruth.tap(button);

  await enterWin(sam, 'Ruth');
  await ruth.page.goto('/');
  await ruth.tap('Confirm');
  await sam.openCompetition('Spring Boxes');
  await expect(sam.find('listitem')).toHaveText([/Sam.*5 pts/, /Ruth.*1 pt/]);

  await waitUntilSaved(sam);
  const script = await sam.page.locator('script[src*="/index-"]').first().getAttribute('src');
  for (const encoding of ['br', 'gzip']) {
    const reply = await sam.page.request.get(script, { headers: { 'Accept-Encoding': encoding } });
    expect(reply.headers()['content-encoding']).toBe(encoding);
  }
  expect(world.output(), 'warnings and errors').not.toMatch(/"level":[456]0/);
});

test('the production bundle holds no stand-in and no demo data @production', async () => {
  expect(await tracesOfDevIn('app/dist/_expo/static/js/web/*.js')).toEqual([]);

  // The same search finds every one of them where it does belong.
  expect(await tracesOfDevIn('dev/dist/_expo/static/js/web/*.js')).toEqual(STAND_INS);
  expect(await tracesOfDevIn('dev/{app.json,demo/*.ts,actors/*.ts}')).toEqual(DEMO_DATA);
});
