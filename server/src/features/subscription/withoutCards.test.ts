import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { api } from '@league/contract';
import { openCheckout } from '@league/dev/actors/billing.ts';
import { DAY_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';
import { extendClub } from './extendClub.ts';

const world = await worldForFile({
  settings: { SUPPORT_EMAIL: 'help@example.com' },
  ports: { payments: undefined },
});
const extend = (...args) => extendClub(world.server.context(), args);

test('with no Stripe keys, the plan says whom to ask and checkout is refused', async () => {
  const club = await world.club();
  expect(await club.admin.call(api.getPlan, { id: club.id })).toMatchObject({
    takesCards: false,
    renewalEmail: 'help@example.com',
  });
  await expect(openCheckout(club)).rejects.toThrow("Card payments aren't taken here");
});

test("the operator's command keeps a club active to the end of a day in its time zone", async () => {
  const { admin } = await world.club([], { name: 'Harbour Rackets' });
  const script = fileURLToPath(new URL('../../extendClub.ts', import.meta.url));
  const env = {
    ...process.env,
    DATABASE_URL: world.databaseUrl,
    PUBLIC_URL: world.url,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'league@example.com',
    SENTRY_DSN: '',
  };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [script, 'Harbour Rackets', '2099-06-30'],
    { env },
  );
  expect(stdout).toContain('Harbour Rackets is active');
  expect((await admin.call(api.getAccount, {})).memberships[0].club).toMatchObject({
    subscriptionStatus: 'active',
    subscriptionUntil: '2099-06-30T23:00:00.000Z',
  });
});

test('the command refuses a bad day, a shorter time, and a name that fits no club or two', async () => {
  const [{ id }] = [await world.club(), await world.club()];
  await expect(extend(id, '31/12/2099')).rejects.toThrow('Usage');
  await expect(extend(id, '2020-01-01')).rejects.toThrow('has passed');
  await expect(extend('Nowhere', '2099-01-01')).rejects.toThrow('No club');
  await expect(extend('Riverside Rackets', '2099-01-01')).rejects.toThrow(id);
  await extend(id, '2099-01-01');
  await expect(extend(id, '2098-01-01')).rejects.toThrow('already has until 2099-01-01');
});

test('admins, and no players, are told once that the trial is ending', async () => {
  const club = await world.club(['Asha'], { name: 'Hilltop' });
  const emails = () =>
    world.mailer.sent.filter(({ subject }) => subject.startsWith('Hilltop: Your free trial ends'));
  const { db } = world.server.context();
  await db
    .insertInto('pushDevices')
    .columns(['token', 'sessionId'])
    .expression(db.selectFrom('sessions').select(['userId', 'id']))
    .execute();

  await world.passTime(24 * DAY_MS);
  expect(emails()).toEqual([]);
  await world.passTime(2 * DAY_MS);
  await world.passTime(DAY_MS);
  expect(emails().map(({ to }) => to)).toEqual([club.admin.email]);
  const pushes = world.notifier.sent.filter(
    ({ data }) => data.type === 'subscription' && data.id === club.id,
  );
  expect(pushes.map(({ pushTokens }) => pushTokens)).toEqual([[club.admin.userId]]);
});
