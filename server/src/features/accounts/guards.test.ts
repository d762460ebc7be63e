import { api } from '@league/contract';
import { clientFor, signIn, signUp, takeCode } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { CODE_EMAILS } from './throttles.ts';

const world = await worldForFile();
const { db, throttles } = world.server.context();
const visitor = clientFor(world);
const askForCode = (email, purpose = 'signIn') =>
  visitor(api.requestCode, { body: { email, purpose } });
const refusalsOf = (count, attempt) =>
  Promise.all(Array.from({ length: count }, () => attempt().catch(({ message }) => message)));

async function choosePassword(email, password) {
  const { codeId } = await askForCode(email, 'resetPassword');
  const code = await takeCode(world, email);
  return visitor(api.resetPassword, { body: { codeId, code, password } });
}

test('the database holds a password as Argon2id, and no token or code that could be used', async () => {
  const { email, token, userId } = await signUp(world, 'Asha');
  const { codeId } = await askForCode(email);
  const code = await takeCode(world, email);
  const { rows } = await sql`
    select json_build_array(u, s, c)::text as stored from users u, sessions s, emailed_codes c
    where u.id = ${userId} and s.user_id = u.id and c.id = ${codeId}`.execute(db);

  expect(rows[0].stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  expect(rows[0].stored).not.toMatch(new RegExp(`${token}|"${code}"`));
  expect(Buffer.from(token, 'base64url').length * 8).toBeGreaterThanOrEqual(128);
});

test('a password has 8 characters or more, and all of 64 count', async () => {
  const { email } = await world.person('Ben');
  const long = 'boast '.repeat(10) + 'nick';
  await expect(choosePassword(email, 'k9#vq2x')).rejects.toThrow('8');
  await choosePassword(email, long);
  await signIn(world, email, long);
  await expect(signIn(world, email, long.slice(0, -1))).rejects.toThrow('Wrong email or password');
});

test('an accent in a password is the same from any keyboard', async () => {
  const { email, userId } = await world.person('Zoë');
  await choosePassword(email, 'crème brûlée lob'.normalize('NFD'));
  expect(await signIn(world, email, 'crème brûlée lob'.normalize('NFC'))).toMatchObject({ userId });
});

test('guesses at a code that arrive together still get only five tries', async () => {
  const { email } = await world.person('Mei');
  const { codeId } = await askForCode(email);
  const code = (await takeCode(world, email)) === '000000' ? '000001' : '000000';
  const refusals = await refusalsOf(20, () => visitor(api.enterCode, { body: { codeId, code } }));
  expect(refusals.filter((message) => message === "That isn't the code we sent")).toHaveLength(5);
});

test('passwords and codes are throttled alike, with an account or without', async () => {
  for (const email of [(await world.person('Tom')).email, 'nobody@example.com']) {
    const guesses = await refusalsOf(12, () => signIn(world, email, 'a wrong guess'));
    expect(guesses.filter((message) => message === 'Wrong email or password')).toHaveLength(10);
    await throttles.forget(CODE_EMAILS, email);
    const requests = await refusalsOf(7, () => askForCode(email));
    expect(requests.filter(({ codeId }) => codeId)).toHaveLength(5);
  }
});

test('a patient guesser gets twenty codes a day', async () => {
  const email = 'target@example.com';
  for (let codes = 0; codes < 20; codes++) {
    await askForCode(email);
    await throttles.forget(CODE_EMAILS, email);
  }
  await expect(askForCode(email)).rejects.toThrow('Too many tries. Try again in 24 hours');
});
