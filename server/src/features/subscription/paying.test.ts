import { api } from '@league/contract';
import { choose, openCheckout } from '@league/dev/actors/billing.ts';
import { refuse } from '@league/dev/standIns/stripe/exchange.ts';
import { DAY_MS, HOUR_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { afterEach, expect, test } from 'vitest';

const world = await worldForFile({ settings: { LOG_LEVEL: 'silent' } });
const { stripe } = world;
const { settings } = world.server.context();
const stateOf = async ({ admin }) => (await admin.call(api.getAccount, {})).memberships[0].club;
const planOf = ({ id, admin }) => admin.call(api.getPlan, { id });
const subscriptionsOfLatest = () =>
  stripe.subscriptions.filter(({ customer }) => customer === stripe.sessions[0].customer);

afterEach(() => {
  Object.assign(stripe, { serverUrl: world.url, intercept: undefined });
  settings.PLAN_PRICE_PENCE = 1900;
});

test('only paying makes an expired club active, and restoring finds a payment whose webhook was lost', async () => {
  const club = await world.club();
  const restore = async () =>
    (await club.admin.call(api.restoreSubscription, { id: club.id })).subscriptionStatus;
  world.clock.advance(31 * DAY_MS);
  stripe.serverUrl = undefined;
  const url = await openCheckout(club);
  await choose(url, 'decline');
  expect(await restore()).toBe('expired');

  await choose(url, 'pay');
  expect((await stateOf(club)).subscriptionStatus).toBe('expired');
  expect(await restore()).toBe('active');
});

test.each([
  [10 * 24, 10 * 24],
  [1, 49],
])('with %i hours of trial left, the first payment is %i hours away', async (left, wait) => {
  const club = await world.club();
  world.clock.advance(30 * DAY_MS - left * HOUR_MS);
  await choose(await openCheckout(club), 'pay');
  await world.finishJobs();
  const { payment } = await planOf(club);
  expect(payment.state).toBe('starting');
  expect(Math.round((new Date(payment.dueAt) - world.clock.now()) / HOUR_MS)).toBe(wait);
});

test('however many checkouts are opened, together or in turn, only one can be paid', async () => {
  const club = await world.club();
  stripe.serverUrl = undefined;
  const together = await Promise.all([club, club, club].map(openCheckout));
  for (const url of [...together, await openCheckout(club)]) await choose(url, 'pay');
  expect(subscriptionsOfLatest()).toHaveLength(1);
  await expect(openCheckout(club)).rejects.toThrow('already has a subscription');
});

test('a checkout that is paid just as another opens stops the second', async () => {
  const club = await world.club();
  const first = await openCheckout(club);
  stripe.intercept = async (route) => {
    if (route === 'GET /v1/checkout/sessions') await choose(first, 'pay');
  };
  await expect(openCheckout(club)).rejects.toThrow('already has a subscription');
});

test('the price shown is the price charged, before and after it changes', async () => {
  const club = await world.club();
  settings.PLAN_PRICE_PENCE = 2500;
  await expect(
    club.admin.call(api.openCheckout, { id: club.id, body: { pricePence: 1900, returnTo: 'app' } }),
  ).rejects.toThrow('The price has changed');

  await choose(await openCheckout(club), 'pay');
  await world.finishJobs();
  settings.PLAN_PRICE_PENCE = 3000;
  expect((await planOf(club)).pricePence).toBe(2500);
  expect(stripe.sessions[0].params).toMatchObject({
    'line_items[0][price_data][currency]': 'gbp',
    'line_items[0][price_data][unit_amount]': '2500',
    'subscription_data[metadata][clubId]': club.id,
  });
});

test('a player can reach no price and no payment page', async () => {
  const {
    id,
    players: [asha],
  } = await world.club(['Asha']);
  for (const endpoint of [api.getPlan, api.openCheckout, api.openPortal, api.restoreSubscription])
    await expect(asha.call(endpoint, { id })).rejects.toMatchObject({ code: 'forbidden' });
});

test('a phone is sent back to the app', async () => {
  const { id, admin } = await world.club();
  await admin.call(api.openCheckout, { id, body: { pricePence: 1900, returnTo: 'app' } });
  const { headers } = await fetch(stripe.sessions[0].params.success_url, { redirect: 'manual' });
  expect(headers.get('Location')).toMatch(/^racketleague:\/\//);
});

test('while Stripe is failing, nothing changes', async () => {
  const club = await world.club();
  await choose(await openCheckout(club), 'pay');
  await world.finishJobs();
  const before = await stateOf(club);
  stripe.intercept = async () => refuse(500, 'Down');
  await expect(openCheckout(club)).rejects.toMatchObject({ code: 'serverFault' });
  await expect(club.admin.call(api.restoreSubscription, { id: club.id })).rejects.toMatchObject({
    code: 'serverFault',
  });
  expect(await stateOf(club)).toEqual(before);
});

test('a closed club is charged no more and cannot be paid for, even if Stripe was down', async () => {
  const [paid, unpaid] = [await world.club(), await world.club()];
  const leftOpen = await openCheckout(unpaid);
  await choose(await openCheckout(paid), 'pay');
  await world.finishJobs();
  stripe.intercept = async () => refuse(500, 'Down');
  for (const { id, admin } of [paid, unpaid]) await admin.call(api.closeClub, { id });
  await world.passTime(0);

  stripe.intercept = undefined;
  await world.passTime(0);
  await choose(leftOpen, 'pay');
  expect(stripe.subscriptions[0].status).toBe('canceled');
});
