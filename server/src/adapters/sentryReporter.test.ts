import { api } from '@league/contract';
import { clientFor } from '@league/dev/actors/index.ts';
import { startSentryServer } from '@league/test/support/sentryServer.ts';
import { startSmtpServer } from '@league/test/support/smtpServer.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createSentryReporter } from './sentryReporter.ts';
import { createSmtpMailer } from './smtpMailer.ts';

const [sentry, smtp] = await Promise.all([startSentryServer(), startSmtpServer()]);
afterAll(() => Promise.all([sentry.close(), smtp.close()]));
const crashReporter = createSentryReporter(sentry.dsn);
const world = await worldForFile({ settings: { LOG_LEVEL: 'silent' }, ports: { crashReporter } });
const zoe = await world.person('Zoe Quill');
const { db, ports } = world.server.context();

// PostgreSQL now fails on every new club, and repeats the club's name in its error.
await sql`alter table clubs add check (name::integer > 0)`.execute(db);
async function createClub(name, code) {
  await expect(
    zoe.call(api.createClub, { body: { name, sports: ['padel'] } }),
  ).rejects.toMatchObject({ code });
  await crashReporter.flush();
}

beforeEach(() => {
  Object.assign(sentry, { received: [], isFailing: false });
});

test("a failed request is reported with the user's id, and nothing that they sent", async () => {
  await createClub('Zoe Quill, zoe@example.com, 07700 900123', 'serverFault');
  const [event, another] = sentry.events();
  expect(another).toBeUndefined();
  expect(event.user).toEqual({ id: zoe.userId });
  expect(event.tags.during).toBe('POST /clubs');
  expect(event.exception.values[0].value).toBe('invalid input syntax for type integer: [hidden]');
  expect(sentry.received[0]).toContain('commands.ts');
  expect(sentry.received[0]).not.toMatch(/quill|example\.com|07700 9/i);
  expect(sentry.received[0]).not.toContain(zoe.token);
});

test('a refusal is not a crash', async () => {
  await createClub('Z', 'invalid');
  expect(sentry.received).toEqual([]);
});

test('requests are answered while reports fail, and later reports arrive', async () => {
  sentry.isFailing = true;
  await createClub('Hilltop', 'serverFault');
  sentry.isFailing = false;
  await createClub('Hilltop', 'serverFault');
  expect(sentry.received).toHaveLength(1);
});

test('a failed job is reported without the address that the mail server repeats', async () => {
  ports.mailer = createSmtpMailer(smtp.url, 'league@example.com');
  smtp.isFailing = true;
  await clientFor(world)(api.requestCode, { body: { email: zoe.email, purpose: 'signIn' } });
  await world.finishJobs();
  await crashReporter.flush();

  const [event] = sentry.events();
  expect(event.tags.during).toBe('email-code');
  expect(event.user).toBeUndefined();
  expect(sentry.received[0]).toContain('451 [hidden]');
  expect(sentry.received[0]).not.toMatch(/quill|example\.com/i);
});
