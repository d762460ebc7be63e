import { play, signIn, startCompetition } from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';

async function confirmDeletion(phone) {
  await expect(phone.find('heading', 'What is deleted')).toBeVisible();
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await expect(phone.text('Your account has been deleted')).toBeVisible();
  await expect(phone.find('button', 'Create account')).toBeVisible();
}

test('a player deletes their account, and their opponent sees "Former member" @delete-account', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(401);
  const club = await world.club(['Asha Patel', 'Ben Okafor']);
  await play(await startCompetition(club, club.players), ...club.players, '11-1 11-1 11-1');
  const [asha, ben] = await Promise.all(club.players.map((player) => phoneOf(player)));
  await ben.openCompetition('Winter Boxes');
  await ben.tap('History', 'tab');
  await expect(ben.text('Asha Patel')).toBeVisible();

  await asha.tap('Profile', 'tab');
  await asha.tap('Delete account');
  await confirmDeletion(asha);

  await expect(ben.text('Former member')).toBeVisible();
  await expect(ben.text('Asha Patel')).toBeHidden();
});

test('with only a browser, someone reads the privacy page, signs in and deletes their account @delete-account', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(401);
  const sam = await world.person('Sam Lee');
  const browser = await phoneOf(null, { path: '/privacy' });
  await expect(browser.find('heading', 'What is stored about you')).toBeVisible();

  await browser.page.goto('/delete-account');
  await browser.tap('Sign in to continue');
  await browser.signInAs(sam);
  await confirmDeletion(browser);

  await expect(signIn(world, sam.email)).rejects.toThrow('Wrong email or password');
});

test('a lost phone is signed out from another device, and then every device is', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(401);
  const [asha] = (await world.club(['Asha Patel'])).players;
  const [lost, phone] = await Promise.all([phoneOf(asha), phoneOf(null)]);
  await phone.tap('Sign in');
  await phone.signInAs(asha);
  await phone.tap('Profile', 'tab');
  await phone.tap('Signed-in devices');
  await expect(phone.text(/^Browser on /)).toBeVisible();

  await phone.tap('Sign out Unknown device');
  await expect(lost.find('button', 'Create account')).toBeVisible();
  await phone.tap('Sign out everywhere');
  await phone.tap('Sign out all devices');
  await expect(phone.find('button', 'Create account')).toBeVisible();
});
