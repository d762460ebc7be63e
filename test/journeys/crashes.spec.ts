import { expect, test as journey } from '../support/journey.ts';
import { startSentryServer } from '../support/sentryServer.ts';

const test = journey.extend({
  // eslint-disable-next-line no-empty-pattern
  async sentry({}, provide) {
    const sentry = await startSentryServer();
    await provide(sentry);
    await sentry.close();
  },
  settings: ({ sentry }, provide) => provide({ EXPO_PUBLIC_SENTRY_DSN: sentry.dsn }),
});

test.use({ serviceWorkers: 'allow' });

async function hasFetchedSdk() {
  await navigator.serviceWorker.ready;
  const kept = await (await caches.open((await caches.keys())[0])).keys();
  const loaded = performance.getEntriesByType('resource');
  return [...kept.map(({ url }) => url), ...loaded.map(({ name }) => name)].some((url) =>
    url.includes('sentry'),
  );
}

test("a crashed screen offers a way back, and is reported with only the user's id @crashes", async ({
  world,
  phoneOf,
  allowCrash,
  sentry,
}) => {
  allowCrash(/Cannot read properties of null|Could not greet/);
  const { admin: olivia } = await world.club();
  const phone = await phoneOf(olivia);
  await phone.page.addInitScript((dsn) => (globalThis.crashReportsDsn = dsn), sentry.dsn);
  await phone.page.goto(`/?from=${olivia.email}`);
  await phone.tap('Admin', 'tab');
  expect(await phone.page.evaluate(hasFetchedSdk)).toBe(false);

  await phone.page.route('**/clubs/*/invites', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [null], next: null } }),
  );
  await phone.tap(/^Invites/);
  await expect(phone.text('This screen stopped working')).toBeVisible();
  await expect(phone.find('button', 'Back')).toBeVisible();
  await expect.poll(() => sentry.received).toHaveLength(1);
  expect(await phone.page.evaluate(hasFetchedSdk)).toBe(true);

  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await expect(phone.find('heading', 'Invites')).toBeVisible();

  await phone.page.evaluate(
    (who) => void Promise.reject(new Error(`Could not greet ${who}`)),
    `"${olivia.name}" at ${olivia.email}`,
  );
  await expect.poll(() => sentry.received).toHaveLength(2);

  await phone.page.evaluate(() => (globalThis.fakeBilling = 'failing'));
  await phone.tap('Back');
  await phone.tap(/^Subscription/);
  await expect.poll(() => sentry.received.join()).toContain('Billing is down');

  for (const { user, sdk } of sentry.events()) {
    expect(user).toEqual({ id: olivia.userId });
    expect(sdk.settings.infer_ip).toBe('never');
  }
  expect(sentry.received.join()).not.toMatch(/olivia|example\.com/i);
});
