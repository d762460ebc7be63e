import { api } from '@league/contract';
import { signIn, signUp } from '@league/dev/actors/index.ts';
import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { openDatabaseLine } from '../support/databaseLine.ts';
import { startWorld } from '../support/world.ts';

let line;
const world = await startWorld({
  settings: { LOG_LEVEL: 'silent' },
  async beforeStart(settings) {
    line = await openDatabaseLine(settings.DATABASE_URL);
    settings.DATABASE_URL = line.url;
  },
});
afterAll(() => world.close().then(line.cut));

const { id, admin } = await world.club();
const UNAVAILABLE = { code: 'unavailable' };
const health = async () => (await fetch(`${world.url}/health`)).status;
const invite = () => admin.call(api.createInvite, { id, body: {} });

test('a lost database gives 503s, and requests, jobs and events all come back with it', async () => {
  const streamBefore = await admin.call(api.followClub, { id });
  // A new stream checks its access again, and would end at once if that failed.
  await invite();
  await line.cut();
  expect(await health()).toBe(503);
  await expect(admin.call(api.getHome, { id })).rejects.toMatchObject(UNAVAILABLE);
  await expect(signIn(world, admin.email)).rejects.toMatchObject(UNAVAILABLE);

  await line.mend();
  expect(await health()).toBe(200);
  // It ends so that the app fetches what it may have missed.
  await streamBefore.text();
  await signUp(world, 'Sam Lee');
  const device = await signIn(world, admin.email);
  const stream = await device.call(api.followClub, { id });
  await invite();
  await device.call(api.signOut, {});
  expect(await stream.text()).toContain('data: ');
});

test('a write whose connection is ended halfway gets a 503, and leaves nothing', async () => {
  const before = await admin.call(api.listInvites, { id });
  const blocker = new pg.Client(world.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; lock table invites');
  const refusal = invite().catch((error) => error);
  const endBlocked = sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and ${blocker.processID} = any(pg_blocking_pids(pid))`;
  while ((await endBlocked.execute(world.server.context().db)).rows.length === 0);

  expect(await refusal).toMatchObject(UNAVAILABLE);
  await blocker.end();
  expect(await admin.call(api.listInvites, { id })).toEqual(before);
});

test('health does not wait for a database that has gone silent', async () => {
  line.silence();
  expect(await health()).toBe(503);
  await line.cut();
  await line.mend();
  await expect.poll(health, { timeout: 60_000 }).toBe(200);
});
