import { api } from '@league/contract';
import { choose, openCheckout } from '@league/dev/actors/billing.ts';
import { enter, fixtureBetween, startCompetition } from '@league/dev/actors/index.ts';
import { addDays, DAY_MS, dayIn, HOUR_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { extendClub } from './extendClub.ts';

const world = await worldForFile({ settings: { TRIAL_DAYS: '1' } });
const { stripe } = world;
const stateOf = async ({ admin }) => (await admin.call(api.getAccount, {})).memberships[0].club;
const statusOf = async (club) => (await stateOf(club)).subscriptionStatus;

async function pay(club) {
  await choose(await openCheckout(club), 'pay');
  await world.finishJobs();
  return stripe.subscriptions[0];
}

async function payingClub(names) {
  const club = await world.club(names);
  world.clock.advance(2 * DAY_MS);
  return [club, await pay(club)];
}

async function change(subscription, status) {
  expect((await stripe.sendWebhook(Object.assign(subscription, { status }))).status).toBe(200);
  await world.finishJobs();
}

function startNextPeriod({
  items: {
    data: [item],
  },
}) {
  item.current_period_start = item.current_period_end;
  item.current_period_end += (30 * DAY_MS) / 1000;
}

test('a webhook that Stripe did not sign is refused', async () => {
  const post = () =>
    supertest(world.url)
      .post(api.receiveStripeWebhook.path)
      .send({ data: { object: {} } });
  await post().expect(400);
  await post()
    .set('Stripe-Signature', `t=${Math.floor(Date.now() / 1000)},v1=${'0'.repeat(64)}`)
    .expect(400);
});

test.each(['canceled', 'unpaid', 'paused', 'something_new'])(
  'a subscription that is %s expires the club, and old webhooks that come late or twice leave it so',
  async (status) => {
    const [club, subscription] = await payingClub();
    expect(await statusOf(club)).toBe('active');
    await change(subscription, status);
    const ended = await stateOf(club);
    expect(ended.subscriptionStatus).toBe('expired');

    world.clock.advance(DAY_MS);
    await change({ ...subscription }, 'active');
    await change(subscription, status);
    expect(await stateOf(club)).toEqual(ended);
  },
);

test('an incomplete payment leaves the trial alone, and is dropped by the next checkout', async () => {
  const club = await world.club();
  const trial = await stateOf(club);
  const subscription = await pay(club);
  await change(subscription, 'incomplete');
  expect(await stateOf(club)).toEqual(trial);
  await openCheckout(club);
  expect(subscription.status).toBe('canceled');
});

test('a slow answer from Stripe does not replace a newer one', async () => {
  const [club, subscription] = await payingClub();
  const [asked, released] = [Promise.withResolvers(), Promise.withResolvers()];
  stripe.intercept = () => {
    stripe.intercept = undefined;
    asked.resolve();
    return released.promise;
  };
  const slow = club.admin.call(api.restoreSubscription, { id: club.id });
  await asked.promise;
  await change(subscription, 'canceled');
  released.resolve();
  expect((await slow).subscriptionStatus).toBe('expired');
});

test('a renewal whose webhook never comes locks nobody out', async () => {
  const [club, subscription] = await payingClub();
  startNextPeriod(subscription);
  world.clock.advance(31 * DAY_MS);
  expect(await statusOf(club)).toBe('active');
  await world.passTime(0);
  world.clock.advance(20 * DAY_MS);
  expect(await statusOf(club)).toBe('active');
});

test('a failed payment has seven days of grace, once', async () => {
  const [club, subscription] = await payingClub();
  world.clock.advance(36 * DAY_MS);
  startNextPeriod(subscription);
  await change(subscription, 'past_due');
  expect(await statusOf(club)).toBe('active');
  world.clock.advance(2 * DAY_MS);
  expect(await statusOf(club)).toBe('expired');

  world.clock.advance(23 * DAY_MS);
  startNextPeriod(subscription);
  await change(subscription, 'past_due');
  expect(await statusOf(club)).toBe('expired');
  await change(subscription, 'active');
  expect(await statusOf(club)).toBe('active');
});

test('cancelling in the portal keeps what was paid for, and no more', async () => {
  const [club] = await payingClub();
  const { url } = await club.admin.call(api.openPortal, { id: club.id, body: { returnTo: 'app' } });
  await choose(url, 'cancel');
  await world.passTime(30 * DAY_MS - HOUR_MS);
  expect(await statusOf(club)).toBe('active');
  world.clock.advance(2 * HOUR_MS);
  expect(await statusOf(club)).toBe('expired');
});

test('a cancellation pauses the 48 hours until the club pays again', async () => {
  const [club, subscription] = await payingClub(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, club.players);
  const { id } = await enter(asha, await fixtureBetween(league, asha, ben), '11-1 11-1 11-1');
  const status = async () => (await asha.call(api.getMatch, { id })).match.status;

  world.clock.advance(24 * HOUR_MS);
  await change(subscription, 'canceled');
  await world.passTime(10 * DAY_MS);
  await pay(club);
  await world.passTime(23 * HOUR_MS);
  expect(await status()).toBe('awaitingConfirmation');
  await world.passTime(2 * HOUR_MS);
  expect(await status()).toBe('confirmed');
});

test("no webhook undoes the operator's extension", async () => {
  const [club, subscription] = await payingClub();
  await extendClub(world.server.context(), [club.id, addDays(dayIn('UTC', world.clock.now()), 20)]);
  await change(subscription, 'canceled');
  world.clock.advance(19 * DAY_MS);
  expect(await statusOf(club)).toBe('active');
  world.clock.advance(3 * DAY_MS);
  expect(await statusOf(club)).toBe('expired');
});
