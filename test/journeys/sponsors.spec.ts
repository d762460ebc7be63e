import { addSponsor, startCompetition } from '@league/dev/actors/index.ts';
import { drawLogo } from '@league/dev/pictures/drawings.ts';
import { expect, test } from '../support/journey.ts';
import { choosePicture } from '../support/pictures.ts';

const stripOf = (phone) => phone.find('region', 'Sponsors');

test('an admin adds, orders, rests and deletes sponsors, and members follow @sponsors', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Asha']);
  await addSponsor(club, { name: 'Bakery' });
  const asha = await phoneOf(club.players[0], { reducedMotion: 'reduce' });
  const admin = await phoneOf(club.admin);
  await admin.tap('Admin', 'tab');
  await admin.tap('Sponsors');
  await admin.tap('Add sponsor');
  await admin.fill('Name', 'Physio');
  await admin.fill('Link', 'javascript:alert(1)');
  await admin.tap('Save');
  await expect(admin.text("Choose the sponsor's logo")).toBeVisible();
  await expect(admin.text('Enter a web address, like https://example.com')).toBeVisible();

  await admin.fill('Link', `${world.url}/health`);
  await choosePicture(admin, 'Choose logo', await drawLogo('rings'));
  await expect(admin.find('button', 'Change logo')).toBeVisible();
  await admin.tap('Save');
  await admin.tap('Move Physio up');
  await expect(stripOf(asha)).toContainText('Physio');
  await expect(stripOf(asha).locator('img')).toHaveJSProperty('naturalWidth', 320);
  const opened = asha.page.context().waitForEvent('page');
  await asha.tap('Sponsored by Physio', 'link');
  await expect(await opened).toHaveURL(`${world.url}/health`);

  await admin.tap('Physio, Active');
  await admin.tap('Not shown', 'radio');
  await admin.tap('Save');
  await expect(stripOf(asha)).toContainText('Bakery');
  for (const button of ['Bakery, Active', 'Delete sponsor', 'Delete it']) await admin.tap(button);
  await expect(stripOf(asha)).toHaveCount(0);
  await expect(admin.find('button', 'Physio, Not shown')).toBeVisible();
});

test('the strip turns on Home and on a competition, but not for someone who wants less motion @sponsors', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Asha', 'Ben']);
  await startCompetition(club, club.players);
  for (const name of ['Bakery', 'Physio']) await addSponsor(club, { name });

  async function withMovableClock(reducedMotion) {
    const phone = await phoneOf(club.players[0], { reducedMotion, path: '/health' });
    await phone.page.clock.install();
    await phone.page.goto('/');
    return phone;
  }

  async function expectAfterATurn(phone, name) {
    await expect(stripOf(phone)).toContainText('Bakery');
    await phone.page.clock.runFor(6500);
    await expect(stripOf(phone)).toContainText(name);
  }

  const lively = await withMovableClock('no-preference');
  await expectAfterATurn(lively, 'Physio');
  await lively.openCompetition('Winter Boxes');
  await expectAfterATurn(lively, 'Physio');

  const calm = await withMovableClock('reduce');
  await expectAfterATurn(calm, 'Bakery');
  await calm.tap('Next sponsor');
  await expect(stripOf(calm)).toContainText('Physio');
});
