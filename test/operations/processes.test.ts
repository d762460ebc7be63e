import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { api } from '@league/contract';
import { clientFor, foundClub, signIn, signUp } from '@league/dev/actors/index.ts';
import { afterAll, expect, test } from 'vitest';
import { createInstallation } from '../support/installation.ts';

const installation = await createInstallation();
afterAll(installation.remove);
const [first, second] = await Promise.all([installation.start(), installation.start()]);
const club = await foundClub(await signUp(first, 'Olivia Grant'));

test("a session and a club's changes on one server are known to the other", async () => {
  const { token, call } = await signIn(first, club.admin.email);
  const stream = await clientFor(second, token)(api.followClub, { id: club.id });
  await call(api.createInvite, { id: club.id, body: {} });
  await call(api.signOut, {});
  expect((await stream.text()).match(/^data: /gm)).toHaveLength(1);
});

test('wrong passwords are counted across servers', async () => {
  const guess = (server) => signIn(server, 'nobody@example.com', 'a wrong guess');
  for (let tries = 0; tries < 10; tries++)
    await expect(guess(tries % 2 ? first : second)).rejects.toThrow('Wrong email or password');
  for (const server of [first, second])
    await expect(guess(server)).rejects.toThrow('Too many tries');
});

test('on SIGTERM a server ends its streams, answers what it has begun, and leaves its jobs to the other', async () => {
  const emails = Array.from({ length: 12 }, (_, index) => `player${index}@example.com`);
  const stream = await club.admin.call(api.followClub, { id: club.id });
  const begun = request(`${first.url}/clubs`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { Authorization: `Bearer ${club.admin.token}`, Expect: '100-continue' },
  });
  await once(begun, 'continue');
  await Promise.all(
    emails.map((email) =>
      clientFor(first)(api.requestCode, { body: { email, purpose: 'signIn' } }),
    ),
  );

  const exitCode = first.stop();
  await stream.text();
  await expect(fetch(`${first.url}/health`)).rejects.toThrow('fetch failed');

  begun.end(JSON.stringify({ name: 'Last Orders', sports: ['padel'] }));
  const [reply] = await once(begun, 'response');
  expect(reply.headers.connection).toBe('close');
  expect(await json(reply)).toMatchObject({ club: { name: 'Last Orders' } });
  expect(await exitCode).toBe(0);

  const { mailer } = installation.smtp;
  await Promise.all(emails.map(mailer.take));
  expect(await second.stop()).toBe(0);
  expect(mailer.sent.filter(({ to }) => emails.includes(to))).toHaveLength(emails.length);
});
