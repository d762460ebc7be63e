import { DAY_MS } from '@league/rules';
import { expect, test } from '../support/journey.ts';

test('an admin pays for an expired club after a declined card, then cancels @billing', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Asha']);
  world.clock.advance(31 * DAY_MS);
  const asha = await phoneOf(club.players[0], { path: '/subscription' });
  await expect(asha.text('Club subscription inactive')).toBeVisible();
  await expect(asha.text(/£/)).toHaveCount(0);

  const admin = await phoneOf(club.admin);
  await expect(admin.text('£19.00 a month')).toBeVisible();
  await admin.tap('Subscribe');
  await admin.tap('Try a declined card');
  await admin.tap('Go back');
  await expect(admin.text(/^Subscription ended on/)).toBeVisible();

  // No webhook arrives, so coming back has to be enough.
  world.stripe.serverUrl = undefined;
  // With the clock stopped the cache's regular save never comes, as for someone quick to leave.
  await admin.page.clock.setFixedTime(Date.now());
  await admin.tap('Subscribe');
  await admin.tap('Pay');
  await admin.tap('Admin', 'tab');
  await expect(asha.text('Club subscription inactive')).toBeHidden();

  await admin.tap(/^Subscription/);
  await expect(admin.text(/^Your next payment is on/)).toBeVisible();
  await admin.tap('Manage subscription');
  await admin.tap('Cancel subscription');
  await expect(admin.text(/^The club stays active until/)).toBeVisible();
});

test('billing that fails changes nothing, slow billing offers Retry, and a store build sells nothing @billing', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club();
  const admin = await phoneOf(club.admin, { path: '/subscription' });
  const makeBilling = (how) => admin.page.evaluate((fake) => (globalThis.fakeBilling = fake), how);
  await expect(admin.find('button', 'Subscribe')).toBeVisible();

  await makeBilling('failing');
  await admin.tap('Subscribe');
  await expect(admin.text('Something went wrong')).toBeVisible();
  await expect(admin.text(/^Free trial until/)).toBeVisible();

  await makeBilling('slow');
  await admin.tap('Subscribe');
  await expect(admin.find('progressbar', 'Waiting for billing')).toBeVisible();
  await makeBilling(undefined);
  await admin.tap('Retry');
  await admin.tap('Pay');
  await expect(admin.text(/^Your first payment is on/)).toBeVisible();

  await admin.page.addInitScript(() => (globalThis.fakeBilling = 'notForSale'));
  await admin.page.reload();
  await expect(admin.text(/can’t be bought or changed in this app/)).toBeVisible();
  await expect(admin.text(/£|Manage subscription/)).toHaveCount(0);
});
