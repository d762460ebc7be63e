import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { announce, registerPhone } from '@league/dev/actors/index.ts';
import { DAY_MS, MINUTE_MS } from '@league/rules';
import { startExpoPushServer } from '@league/test/support/expoPushServer.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { deliver } from '../features/notifications/deliver.ts';

const expo = await startExpoPushServer('secret');
afterAll(expo.stop);
// Expo's client reads its address as it is imported.
vi.stubEnv('EXPO_BASE_URL', expo.url);
const { createExpoNotifier } = await import('./expoNotifier.ts');
const world = await worldForFile({ ports: { notifier: createExpoNotifier('secret') } });
const club = await world.club(['Asha', 'Ben']);
const [asha, ben] = club.players;
const { db } = world.server.context();

let ashas, bens, logged, runJob;
beforeEach(async () => {
  await world.finishJobs();
  await db.deleteFrom('pushDevices').execute();
  [ashas, bens] = [await registerPhone(asha), await registerPhone(ben)];
  expo.taken.length = 0;
  logged = [];
  const log = pino({}, { write: (line) => logged.push(line) });
  const dispatch = {
    notificationId: randomUUID(),
    audience: { groups: [`club-${club.id}`] },
    notification: {
      title: 'AGM',
      body: 'Tonight',
      data: { type: 'announcement', id: randomUUID(), clubId: club.id },
    },
  };
  runJob = () => deliver({ ...world.server.context(), log }, dispatch);
});

const reached = () =>
  expo.taken
    .splice(0)
    .map(({ to }) => to)
    .sort();
const both = () => [ashas, bens].sort();
async function post(more) {
  const posted = await announce(club, 'AGM', more);
  await world.finishJobs();
  return posted;
}

test('an announcement arrives with its words and what a tap should open', async () => {
  const { id } = await post();
  expect(expo.taken.find(({ to }) => to === ashas)).toMatchObject({
    title: 'AGM',
    body: 'Ask at the desk.',
    data: { type: 'announcement', id, clubId: club.id },
  });
});

test.each(['球'.repeat(2000), '🎾'.repeat(1000), '"'.repeat(2000)])(
  'the longest announcement is cut to fit, between characters (%#)',
  async (body) => {
    await post({ body, title: '球'.repeat(80) });
    expect(new Set(expo.taken[0].body)).toEqual(new Set(`${body}…`));
  },
);

test('after an outage part-way through 252 phones, trying again reaches each once', async () => {
  await sql`
    with added as (
      insert into sessions (user_id, token_hash, created_at, expires_at)
      select ${asha.userId}, gen_random_uuid(), now(), now() + interval '60 days' from generate_series(1, 250)
      returning id
    )
    insert into push_devices (token, session_id) select 'ExponentPushToken[' || id || ']', id from added
  `.execute(db);
  expo.script.push(200, 503);
  const error = await runJob().catch((thrown) => thrown);
  expect(error.message).toContain('503');
  expect(inspect(error)).not.toContain('PushToken');
  expect(expo.taken).toHaveLength(100);

  await runJob();
  await runJob();
  expect(expo.taken).toHaveLength(252);
  expect(new Set(reached()).size).toBe(252);
});

test('being told to slow down loses nothing', async () => {
  expo.script.push(429);
  await runJob();
  expect(reached()).toEqual(both());
});

test('a send that could not connect goes out on the next try', async () => {
  await expo.stop();
  await expect(runJob().finally(expo.restart)).rejects.toThrow('ECONNREFUSED');
  await runJob();
  expect(reached()).toEqual(both());
});

test('a send whose answer was lost is not repeated', async () => {
  expo.script.push('hangUp');
  await runJob();
  await runJob();
  expect(reached()).toEqual(both());
  expect(logged.join()).toContain('NoAnswer');
});

test("only a ticket's DeviceNotRegistered drops a token, and the log holds no token", async () => {
  expo.ticketErrors.set(ashas, 'DeviceNotRegistered').set(bens, 'InvalidCredentials');
  await runJob();
  expect(logged.join()).toContain('InvalidCredentials');
  expect(logged.join()).not.toContain('PushToken');

  expo.ticketErrors.clear();
  await post();
  expect(reached()).toEqual([bens]);
});

test('a receipt is asked for until it is ready, and then drops a dead token', async () => {
  const timesAsked = (token) => expo.askedAbout.filter((asked) => asked === token).length;
  await post();
  expect(reached()).toEqual(both());
  await world.passTime(5 * MINUTE_MS);
  expo.receiptErrors.set(ashas, 'notReady');
  await world.passTime(15 * MINUTE_MS);
  expo.receiptErrors.set(ashas, 'DeviceNotRegistered');
  await world.passTime(15 * MINUTE_MS);
  await world.passTime(15 * MINUTE_MS);
  expect(timesAsked(bens)).toBe(1);

  await post();
  expect(reached()).toEqual([bens]);
});

test('a late receipt does not drop a phone that has registered again since', async () => {
  await post();
  expect(reached()).toEqual(both());
  expo.receiptErrors.set(ashas, 'DeviceNotRegistered');
  await world.passTime(MINUTE_MS);
  await registerPhone(asha, ashas);
  await world.passTime(15 * MINUTE_MS);
  expect(expo.askedAbout).toContain(ashas);

  await post();
  expect(reached()).toEqual(both());
});

test('who was sent what is forgotten after a day, receipt or no receipt', async () => {
  expo.receiptErrors.set(ashas, 'notReady');
  await post();
  await world.passTime(DAY_MS + MINUTE_MS);
  expect(await db.selectFrom('pushDeliveries').selectAll().execute()).toEqual([]);
});
