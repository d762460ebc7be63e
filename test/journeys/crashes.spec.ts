import { expect, test } from '../support/journey.ts';
import { startSentryServer } from '../support/sentryServer.ts';

test("a crashed screen offers a way back, and is reported with only the user's id @crashes", async ({
  world,
  phoneOf,
  allowCrash,
}) => {
  allowCrash(/Cannot read properties of null|Could not greet/);
  const sentry = await startSentryServer();
  const { admin: olivia } = await world.club();
  const phone = await phoneOf(olivia);
  await phone.page.addInitScript((dsn) => (globalThis.crashReportsDsn = dsn), sentry.dsn);
  await phone.page.goto(`/?from=${olivia.email}`);
  await phone.tap('Admin', 'tab');
  const fetchedSdk = () =>
    phone.page.evaluate(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('sentry')),
    );
  expect(await fetchedSdk()).toBe(false);

  await phone.page.route('**/clubs/*/invites', (route) =>
    route.fulfill({ json: { items: [null], next: null } }),
  );
  await phone.tap(/^Invites/);
  await expect(phone.text('This screen stopped working')).toBeVisible();
  await expect(phone.find('button', 'Back')).toBeVisible();
  await expect.poll(() => sentry.received).toHaveLength(1);
  expect(await fetchedSdk()).toBe(true);

  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await expect(phone.find('heading', 'Invites')).toBeVisible();

  await phone.page.evaluate(
    (who) => void Promise.reject(new Error(`Could not greet ${who}`)),
    `"${olivia.name}" at ${olivia.email}`,
  );
  await expect.poll(() => sentry.received).toHaveLength(2);
  expect(sentry.events().map(({ user }) => user)).toEqual([
    { id: olivia.userId },
    { id: olivia.userId },
  ]);
  expect(sentry.received.join()).not.toMatch(/olivia|example\.com/i);
  await sentry.close();
});
