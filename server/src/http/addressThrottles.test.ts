import { api, INVALID_INVITE } from '@league/contract';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { sql } from 'kysely';
import supertest from 'supertest';
import { expect, test } from 'vitest';

const direct = await worldForFile();
const proxied = await worldForFile({ settings: { TRUSTED_PROXIES: '1' } });

let visitors = 0;
const askForCode = (world, forwardedFor) =>
  supertest(world.url)
    .post(api.requestCode.path)
    .set('X-Forwarded-For', forwardedFor)
    .send({ email: `visitor${visitors++}@example.com`, purpose: 'signIn' });

/** Makes one try count as all that its address is allowed. */
async function useUpTries(world, tryOnce) {
  const { db } = world.server.context();
  await sql`delete from throttles`.execute(db);
  await tryOnce();
  await sql`update throttles set points = 1000 where key like '%-address:%'`.execute(db);
}

test('guessing invite codes is stopped by account, and by address across accounts', async () => {
  const { inviteCode } = await direct.club();
  const [guesser, neighbour, accomplice] = await Promise.all(
    ['Gus', 'Nia', 'Al'].map(direct.person),
  );
  const join = (person, code) => person.call(api.joinClub, { body: { code } });

  for (let tries = 0; tries < 10; tries++)
    await expect(join(guesser, 'ABCDEFGH')).rejects.toThrow(INVALID_INVITE);
  await expect(join(guesser, inviteCode)).rejects.toThrow('Too many tries');
  await join(neighbour, inviteCode);

  await useUpTries(direct, () => join(neighbour, inviteCode));
  await expect(join(accomplice, inviteCode)).rejects.toThrow('Too many tries');
});

test('with no proxy, X-Forwarded-For is not believed', async () => {
  await useUpTries(direct, () => askForCode(direct, '192.0.2.1').expect(200));
  await askForCode(direct, '192.0.2.2').expect(429);
});

test.each([
  ['192.0.2.1', '192.0.2.2', 200],
  ['192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  ['192.0.2.1, 192.0.2.2', '192.0.2.1', 200],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
  ['192.0.2.1:50001', '192.0.2.1:50002', 429],
  ['2001:db8:0:1::1', '2001:0DB8:0:1:a:b:c:d', 429],
  ['2001:db8:0:1::1', '2001:db8::1:a:b:c:d', 429],
  ['2001:db8::1', '[2001:db8::2]:50001', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
])('behind a proxy, when "%s" is out of tries, "%s" gets %i', async (spent, next, status) => {
  await useUpTries(proxied, () => askForCode(proxied, spent).expect(200));
  await askForCode(proxied, next).expect(status);
});
