import { api } from '@league/contract';
import { clientFor, PASSWORD, signIn, takeCode } from '@league/dev/actors/index.ts';
import { DAY_MS, MINUTE_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const visitor = clientFor(world);
const SPENT = 'That code no longer works';

async function askForCode(email, purpose = 'signIn') {
  const { codeId } = await visitor(api.requestCode, { body: { email, purpose } });
  return { codeId, code: await takeCode(world, email) };
}

test('an email is the same however it is capitalised or padded', async () => {
  const sam = await world.person('Sam');
  expect((await signIn(world, ` ${sam.email.toUpperCase()} `)).userId).toBe(sam.userId);
});

test('there is no account until the emailed code is entered', async () => {
  await visitor(api.signUp, {
    body: { displayName: 'Una', email: 'una@example.com', password: PASSWORD },
  });
  await expect(signIn(world, 'una@example.com')).rejects.toThrow('Wrong email or password');
});

test('a common password is refused on its field', async () => {
  const body = { displayName: 'Pat', email: 'pat@example.com', password: 'Password1' };
  await expect(visitor(api.signUp, { body })).rejects.toMatchObject({
    fields: { password: expect.stringContaining('too common') },
  });
});

test('signing up again looks the same, and changes neither name nor password', async () => {
  const { email } = await world.person('Sam');
  const { codeId } = await visitor(api.signUp, {
    body: { displayName: 'Other', email, password: 'another-long-one' },
  });
  const { account } = await visitor(api.enterCode, {
    body: { codeId, code: await takeCode(world, email) },
  });
  expect(account.user.displayName).toBe('Sam');
  await expect(signIn(world, email, 'another-long-one')).rejects.toThrow('Wrong email or password');
});

test('a code signs in once, even typed with a space', async () => {
  const { email, userId } = await world.person('Sam');
  const { codeId, code } = await askForCode(email);
  const body = { codeId, code: `${code.slice(0, 3)} ${code.slice(3)}` };
  expect((await visitor(api.enterCode, { body })).account.user.id).toBe(userId);
  await expect(visitor(api.enterCode, { body })).rejects.toThrow(SPENT);
});

test('a code stops working after five wrong tries, or after ten minutes', async () => {
  const { email } = await world.person('Sam');
  const guessed = await askForCode(email);
  const wrong = { ...guessed, code: guessed.code === '000000' ? '000001' : '000000' };
  for (let tries = 0; tries < 5; tries += 1) {
    await expect(visitor(api.enterCode, { body: wrong })).rejects.toThrow("isn't the code");
  }
  await expect(visitor(api.enterCode, { body: guessed })).rejects.toThrow(SPENT);

  const stale = await askForCode(email);
  world.clock.advance(10 * MINUTE_MS);
  await expect(visitor(api.enterCode, { body: stale })).rejects.toThrow(SPENT);
});

test('only the email says that an address has no account', async () => {
  const reply = await visitor(api.requestCode, {
    body: { email: 'nobody@example.com', purpose: 'signIn' },
  });
  expect(Object.keys(reply)).toEqual(['codeId']);
  expect((await world.mailer.take('nobody@example.com')).subject).toContain(
    'No Racket League account',
  );
});

test('resetting a password signs out the other devices', async () => {
  const sam = await world.person('Sam');
  await visitor(api.resetPassword, {
    body: { ...(await askForCode(sam.email, 'resetPassword')), password: 'a-new-long-one' },
  });
  await expect(sam.call(api.getAccount, {})).rejects.toMatchObject({ code: 'signedOut' });
  await expect(signIn(world, sam.email)).rejects.toThrow('Wrong email or password');
  expect((await signIn(world, sam.email, 'a-new-long-one')).userId).toBe(sam.userId);
});

test('guessing a password is throttled for that account alone', async () => {
  const [sam, kim] = await Promise.all([world.person('Sam'), world.person('Kim')]);
  await Promise.allSettled(Array.from({ length: 10 }, () => signIn(world, sam.email, 'wrong')));
  await expect(signIn(world, sam.email)).rejects.toMatchObject({ code: 'tooManyTries' });
  expect((await signIn(world, kim.email)).userId).toBe(kim.userId);
});

test('signing out ends that session and no other', async () => {
  const phone = await world.person('Sam');
  const laptop = await signIn(world, phone.email);
  await phone.call(api.signOut, {});
  await expect(phone.call(api.getAccount, {})).rejects.toMatchObject({ code: 'signedOut' });
  expect((await laptop.call(api.getAccount, {})).user.id).toBe(phone.userId);
});

test('a session lasts while it is used, and ends after 90 idle days', async () => {
  const sam = await world.person('Sam');
  for (let visit = 0; visit < 2; visit += 1) {
    world.clock.advance(80 * DAY_MS);
    await sam.call(api.getAccount, {});
  }
  world.clock.advance(90 * DAY_MS);
  await expect(sam.call(api.getAccount, {})).rejects.toMatchObject({ code: 'signedOut' });
});
