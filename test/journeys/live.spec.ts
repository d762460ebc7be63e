import { confirm, enter } from '@league/dev/actors/index.ts';
import { HEARTBEAT_MS } from '@league/contract';
import { expect, test } from '../support/journey.ts';
import { setSignal, waitUntilSaved } from '../support/signal.ts';
import { smallBox } from '../support/smallBox.ts';

const isStream = (exchange) => exchange.url().endsWith('/events');

function setVisibility({ page }, value) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, value);
}

test('the stream catches up after losing the signal, and sleeps in the background @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('net::ERR_');
  const { admin, asha, ben, match } = await smallBox(world);
  const phone = await phoneOf(asha);
  await waitUntilSaved(phone, '/home');
  await setSignal(phone, 'off');
  await enter(ben, match, '11-5 11-5 11-5');
  await Promise.all([phone.page.waitForResponse(isStream), setSignal(phone, 'on')]);
  await expect(phone.find('button', 'Confirm')).toBeVisible();

  await Promise.all([
    phone.page.waitForEvent('requestfailed', isStream),
    setVisibility(phone, 'hidden'),
  ]);
  await confirm(admin, match);
  await Promise.all([phone.page.waitForResponse(isStream), setVisibility(phone, 'visible')]);
  await expect(phone.find('button', 'Confirm')).toHaveCount(0);
});

test('a silent stream is given up, and polling stands in while none can be had @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('net::ERR_');
  const { asha, ben, match } = await smallBox(world);
  const phone = await phoneOf(asha, { path: '/health' });
  const { page } = phone;
  await page.clock.install();
  await Promise.all([page.waitForResponse(isStream), page.goto('/')]);
  await waitUntilSaved(phone, '/table');

  await page.route('**/events', (route) => route.abort());
  await Promise.all([
    page.waitForRequest(isStream),
    page.waitForResponse('**/home'),
    page.clock.fastForward(3 * HEARTBEAT_MS),
  ]);

  await enter(ben, match, '11-5 11-5 11-5');
  await page.clock.fastForward(15_000);
  await expect(phone.find('button', 'Confirm')).toBeVisible();
});

test("a change that lands during a read's first fetch is not missed @offline", async ({
  world,
  phoneOf,
}) => {
  const { asha, ben, competition, match } = await smallBox(world);
  await enter(asha, match, '11-5 11-5 11-5');
  const phone = await phoneOf(asha);
  await phone.openCompetition('Winter Boxes');
  await waitUntilSaved(phone, '/table');
  await phone.page.route(
    '**/history',
    async (route) => {
      const response = await route.fetch();
      await Promise.all([phone.page.waitForResponse(`**/${competition.id}`), confirm(ben, match)]);
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await phone.tap('History', 'tab');
  await expect(phone.text('11–5, 11–5, 11–5')).toBeVisible();
});
