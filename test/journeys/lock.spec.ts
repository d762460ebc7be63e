import { api } from '@league/contract';
import { MINUTE_MS } from '@league/rules';
import { expect, test } from '../support/journey.ts';
import { enterWin } from '../support/scoring.ts';
import { setSignal } from '../support/signal.ts';
import { smallBox } from '../support/smallBox.ts';

const LOCKED = 'Racket League is locked';

async function phoneWithLock(world, phoneOf) {
  const { asha, match } = await smallBox(world);
  const phone = await phoneOf(asha);
  await phone.tap('Profile', 'tab');
  await phone.tap('Biometric lock', 'switch');
  await phone.tap('Recognise me');
  await expect(phone.find('switch', 'Biometric lock')).toBeEnabled();
  await expect(phone.find('switch', 'Biometric lock')).toBeChecked();
  await phone.tap('Home', 'tab');
  return { phone, asha, match };
}

async function goAway({ page }, minutes) {
  const become = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      return Date.now();
    }, value);
  await page.clock.setSystemTime((await become('hidden')) + minutes * MINUTE_MS);
  await become('visible');
}

async function expectOnlyTheLock(phone) {
  await expect(phone.text(LOCKED)).toBeVisible();
  const body = phone.page.locator('body');
  expect(await body.innerText()).not.toMatch(/Riverside|Winter|Asha|Ben/);
  expect(await body.ariaSnapshot()).not.toMatch(/Riverside|Winter|Asha|Ben/);
}

test('six minutes away locks the app, even offline, and loses no typing @acceptance-11', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('net::');
  const { phone } = await phoneWithLock(world, phoneOf);
  await goAway(phone, 4);
  await phone.tap('Switch club');
  await goAway(phone, 6);
  await expectOnlyTheLock(phone);
  await phone.tap('Recognise me');
  await phone.tap('Close');

  await phone.tap('Enter score: v Ben');
  await phone.tap('You won 11–7');
  await setSignal(phone, 'off');
  await goAway(phone, 6);
  await expectOnlyTheLock(phone);
  await phone.tap('Recognise me');
  await expect(phone.find('textbox', 'Game 1, Ben')).toHaveValue('7');
});

test('three failures, counted across restarts, need a sign-in that keeps a queued result', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('net::', 401);
  const { phone, asha, match } = await phoneWithLock(world, phoneOf);
  const context = phone.page.context();
  await context.route(`**/matches/${match.id}/*`, (request) => request.abort());
  await enterWin(phone, 'Ben');
  await expect(phone.text('Pending upload').first()).toBeVisible();

  await phone.page.goto(`/match?id=${match.id}`);
  await phone.tap("Don't recognise me");
  await phone.tap('Unlock');
  await phone.tap('Interrupt with a call');
  await phone.tap('Unlock');
  await phone.tap("Don't recognise me");
  await expect(phone.text('1 try left')).toBeVisible();
  await expectOnlyTheLock(phone);

  await phone.page.reload();
  await phone.tap("Don't recognise me");
  await expect(phone.text('Sign in to continue')).toBeVisible();
  await context.unrouteAll();
  await phone.tap('Sign in');
  await phone.signInAs(asha);
  await expect(phone.text(/^Awaiting confirmation/)).toBeVisible();
  await expect(asha.call(api.getAccount, {})).rejects.toMatchObject({ code: 'signedOut' });

  await phone.page.reload();
  await expectOnlyTheLock(phone);
  await expect(phone.text(/left$/)).toBeHidden();
});

test('when biometrics go away the way in is to sign in, and the toggle is disabled', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(401);
  const { phone, asha } = await phoneWithLock(world, phoneOf);
  await phone.page.reload();
  await phone.tap('Remove biometrics');
  await phone.tap('Sign in');
  await phone.signInAs(asha);
  await phone.tap('Profile', 'tab');

  await phone.page.reload();
  await expect(phone.find('switch', 'Biometric lock')).toBeDisabled();
  await expect(phone.find('switch', 'Biometric lock')).not.toBeChecked();
});
