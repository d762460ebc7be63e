import { api } from '@league/contract';
import { choose, openCheckout } from '@league/dev/actors/billing.ts';
import { confirm, enter } from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { expect, test } from '../support/journey.ts';
import { enterWin } from '../support/scoring.ts';
import { relaunch, setSignal, storedOn, waitUntilSaved } from '../support/signal.ts';
import { smallBox } from '../support/smallBox.ts';

test.beforeEach(({ allowFailedRequests }) => allowFailedRequests('net::ERR_'));

async function deedsOn({ admin, match }) {
  const { events } = await admin.call(api.getMatch, { id: match.id });
  return events.map(({ actorName, kind }) => `${actorName} ${kind}`);
}

async function queueWinOverBen(phone) {
  await waitUntilSaved(phone, '/home');
  await setSignal(phone, 'off');
  await enterWin(phone, 'Ben');
  await expect(phone.text('Pending upload')).toBeVisible();
  return phone;
}

async function expectSent(phone, box) {
  await expect(phone.text('Awaiting confirmation')).toBeVisible();
  await expect(phone.text('Pending upload')).toHaveCount(0);
  expect(await deedsOn(box)).toEqual(['Asha entered']);
}

test('a result entered with no signal outlives the app, and is sent when the signal returns @acceptance-12 @offline', async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world);
  const phone = await queueWinOverBen(await phoneOf(box.asha));
  await relaunch(phone);
  await expect(phone.text('Pending upload')).toBeVisible();
  expect(await deedsOn(box)).toEqual([]);

  await phone.tap(/Pending upload$/);
  for (const button of ['Edit score', 'Undo', 'You won 11–9', 'Submit: you won 3–0'])
    await phone.tap(button);
  await expect(phone.text('11–7, 11–7, 11–9')).toBeVisible();

  await setSignal(phone, 'on');
  await expectSent(phone, box);
  await expect(phone.text('11–7, 11–7, 11–9').first()).toBeVisible();
});

test('a result whose reply is lost arrives once @offline', async ({ world, phoneOf }) => {
  const box = await smallBox(world);
  const phone = await phoneOf(box.asha);
  let sends = 0;
  await phone.page.route('**/result', async (route) => {
    const response = await route.fetch();
    await (++sends === 1 ? route.abort() : route.fulfill({ response }));
  });
  await enterWin(phone, 'Ben');
  await expectSent(phone, box);
  expect(sends).toBe(2);
});

test('no answer from a captive portal is taken for ours @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(403);
  const box = await smallBox(world);
  const phone = await queueWinOverBen(await phoneOf(box.asha));

  for (const answer of [
    { contentType: 'text/html', body: '<h1>Clubhouse Wi-Fi</h1>' },
    { status: 302, headers: { Location: `${world.url}/wifi-sign-in` } },
    { json: { status: 'ok' } },
    { status: 403, json: { error: 'Accept the terms first' } },
  ]) {
    await setSignal(phone, 'off');
    let sends = 0;
    await phone.page.route('**', (route) => {
      if (route.request().url().endsWith('/result')) sends += 1;
      return route.fulfill(answer);
    });
    await setSignal(phone, 'on');
    await expect.poll(() => sends, 'it is tried again').toBeGreaterThan(1);
    await expect(phone.text('Offline')).toBeVisible();
    await expect(phone.text('Pending upload')).toBeVisible();
  }

  await setSignal(phone, 'off');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await setSignal(phone, 'on');
  await expectSent(phone, box);
});

test('a result outlives its session, and only its own account sees or sends it @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(401);
  const box = await smallBox(world);
  const phone = await queueWinOverBen(await phoneOf(box.asha));
  async function signInAs(player) {
    await expect(phone.text('1 result still to send')).toBeVisible();
    await phone.tap('Sign in');
    await phone.signInAs(player);
  }

  await box.asha.call(api.signOut, {});
  await setSignal(phone, 'on');
  await signInAs(box.ben);
  await expect(phone.find('button', 'Enter score: v Asha')).toBeVisible();
  await expect(phone.text('Pending upload')).toHaveCount(0);

  await phone.page.clock.install();
  await phone.tap('Profile', 'tab');
  await phone.tap(/^Sign out,/);
  await expect(phone.find('button', 'Create account')).toBeVisible();
  await phone.page.clock.runFor(5000);
  expect(JSON.stringify(await storedOn(phone))).not.toContain(box.ben.email);
  expect(await deedsOn(box)).toEqual([]);

  await signInAs(box.asha);
  await expectSent(phone, box);
});

test('signing out asks first while a result is unsent @offline', async ({ world, phoneOf }) => {
  const phone = await queueWinOverBen(await phoneOf((await smallBox(world)).asha));
  await phone.tap('Profile', 'tab');
  await phone.tap(/^Sign out,/);
  await expect(phone.find('dialog', '1 result still to send')).toBeVisible();
  await phone.tap('Sign out anyway');
  await expect(phone.find('button', 'Create account')).toBeVisible();
});

test('a confirmed score stands, and the late one shows as refused until dismissed @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(409);
  const box = await smallBox(world);
  const phone = await queueWinOverBen(await phoneOf(box.asha));
  await confirm(box.admin, await enter(box.ben, box.match, '11-5 5-11 11-5 5-11 11-5'));
  await phone.tap('Competitions', 'tab');
  await setSignal(phone, 'on');

  await phone.tap('1 result not accepted. See why');
  await expect(phone.find('dialog')).toContainText(
    /11–7, 11–7, 11–7Not allowedThis match already has a confirmed result/,
  );
  await expect(phone.find('button', 'Send again')).toHaveCount(0);
  expect(await deedsOn(box)).toEqual(['Ben entered', 'Olivia Grant confirmed']);

  await relaunch(phone);
  await expect(phone.text('Not allowed')).toBeVisible();
  await phone.tap('Dismiss');
  await expect(phone.text('Not allowed')).toHaveCount(0);
  await phone.openCompetition('Winter Boxes');
  await expect(phone.find('listitem', /Asha \(you\), 3 points/)).toBeVisible();
});

test('a result that an expired club refused is sent again once it renews @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(402);
  const box = await smallBox(world);
  const phone = await queueWinOverBen(await phoneOf(box.asha));
  await world.passTime(31 * DAY_MS);
  await setSignal(phone, 'on');
  await expect(phone.find('alert')).toContainText('Not allowedClub subscription inactive');
  await expect(phone.find('button', 'Send again')).toHaveCount(0);

  await choose(await openCheckout(box.club), 'pay');
  await box.admin.call(api.restoreSubscription, { id: box.club.id });
  await phone.tap('Send again');
  await expectSent(phone, box);
});

test('neither full storage, unreadable entries nor a failing result holds up another @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(500);
  const box = await smallBox(world, {}, ['Cy']);
  const phone = await phoneOf(box.asha);
  await waitUntilSaved(phone, '/table');
  await setSignal(phone, 'off');
  const unreadable = {
    [`queued-result:${box.asha.userId}:damaged`]: '{"version":1,"ent',
    [`queued-result:${box.asha.userId}:newer`]: '{"version":2}',
  };
  await phone.page.evaluate((entries) => {
    Object.assign(localStorage, entries, { filler: '' });
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler += 'x'.repeat(size);
      } catch {
        continue;
      }
    }
  }, unreadable);
  await enterWin(phone, 'Cy');
  await enterWin(phone, 'Ben');
  await expect(phone.text('Pending upload')).toHaveCount(2);

  const fault = { error: { code: 'serverFault', message: 'Try again', fields: {} } };
  await phone.page.route(
    ({ pathname }) => pathname.endsWith('/result') && !pathname.includes(box.match.id),
    (route) => route.fulfill({ status: 500, json: fault }),
  );
  await setSignal(phone, 'on');
  await expect(phone.text('Awaiting confirmation')).toBeVisible();
  await expect(phone.text('Pending upload')).toHaveCount(1);
  await expect(phone.text("This version can't read 2 saved results")).toBeVisible();
  expect(await storedOn(phone)).toMatchObject(unreadable);

  await phone.tap('Discard 2 saved results');
  await phone.tap('Discard');
  await expect(phone.text(/^This version can't read/)).toBeHidden();
  await expect(phone.text('Pending upload')).toHaveCount(1);
});
