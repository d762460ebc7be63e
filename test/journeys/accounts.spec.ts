import { PASSWORD, takeCode } from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';
import { setSignal } from '../support/signal.ts';

test('a new organiser signs up, creates a club and starts the trial @acceptance-1', async ({
  world,
  phoneOf,
}) => {
  const phone = await phoneOf(null);
  await phone.tap('Create account');
  await phone.fill('Name', 'Olivia Grant');
  await phone.fill('Email', 'Olivia@Example.com ');
  await phone.fill('Password', PASSWORD);
  await phone.tap('Continue');
  await phone.fill('Code', await takeCode(world, 'olivia@example.com'));

  await phone.tap(/^Create club/);
  await phone.fill('Club name', 'Harbour Rackets');
  await phone.tap('Padel', 'checkbox');
  await phone.tap('Squash', 'checkbox');
  await phone.tap('Create club');

  await expect(phone.find('heading', 'Subscribe')).toBeVisible();
  await expect(phone.text('No subscription yet')).toBeVisible();
  await expect(phone.text('£19.00 a month')).toBeVisible();
  await expect(phone.find('tab')).toHaveCount(0);

  await phone.tap('Start 30-day free trial');
  await expect(phone.find('heading', 'Harbour Rackets')).toBeVisible();
  await expect(phone.find('button', 'Invite players')).toBeVisible();
});

test('a wrong password leaves the form filled in, the right one opens Home, and signing out leaves it', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(400, 401);
  const [asha] = (await world.club(['Asha'])).players;
  const phone = await phoneOf(null);
  await phone.tap('Sign in');
  await phone.fill('Email', asha.email);
  await phone.fill('Password', 'not the one');
  await phone.tap('Sign in');
  await expect(phone.text('Wrong email or password')).toBeVisible();
  await expect(phone.find('textbox', 'Email')).toHaveValue(asha.email);

  await phone.fill('Password', PASSWORD);
  await phone.tap('Sign in');
  await expect(phone.text('No announcements yet')).toBeVisible();

  await phone.tap('Profile', 'tab');
  await phone.tap(/^Sign out,/);
  await expect(phone.find('button', 'Create account')).toBeVisible();
});

test('a player signs in with an emailed code', async ({ world, phoneOf }) => {
  const [asha] = (await world.club(['Asha'])).players;
  const phone = await phoneOf(null);
  await phone.tap('Sign in');
  await phone.fill('Email', asha.email);
  await phone.tap('Email me a code instead');
  await phone.tap('Send code');
  await phone.fill('Code', await takeCode(world, asha.email));
  await expect(phone.find('heading', 'Riverside Rackets')).toBeVisible();
});

test('resetting a password signs in here and signs out the lost phone', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(401);
  const [asha] = (await world.club(['Asha'])).players;
  const lost = await phoneOf(asha);
  await expect(lost.text('No announcements yet')).toBeVisible();

  const phone = await phoneOf(null);
  await phone.tap('Sign in');
  await phone.tap('Forgot password?');
  await phone.fill('Email', asha.email);
  await phone.tap('Send code');
  await phone.fill('Code', await takeCode(world, asha.email));
  await phone.fill('New password', 'three new words');
  await phone.tap('Save password');
  await expect(phone.find('heading', 'Riverside Rackets')).toBeVisible();
  await expect(lost.find('button', 'Create account')).toBeVisible();
});

test('with no server in reach, signing in says so', async ({ phoneOf, allowFailedRequests }) => {
  allowFailedRequests('net::ERR_');
  const phone = await phoneOf(null);
  await phone.tap('Sign in');
  await phone.fill('Email', 'asha@example.com');
  await phone.fill('Password', PASSWORD);
  await setSignal(phone, 'off');
  await phone.tap('Sign in');
  await expect(phone.text("Can't sign in right now")).toBeVisible();
});
