import { admit, apply, play, startCompetition } from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { expect, test } from '../support/journey.ts';

const savedOn = (phone) => phone.page.evaluate(() => JSON.stringify(Object.values(localStorage)));

test('an admin decides on applicants, appoints an admin and removes a member, whose phone drops the club @members', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(404);
  const club = await world.club(['Zoë Müller', 'Ben Okafor']);
  await startCompetition(club, club.players);
  for (const name of ['Sam Lee', 'Kit Ray', 'Jo Park', 'Al Frost'])
    await apply(club, await world.person(name));
  const [admin, zoe] = await Promise.all([phoneOf(club.admin), phoneOf(club.players[0])]);

  await admin.tap('4 people waiting to join');
  await admin.tap('Select');
  await admin.tap('Kit Ray', 'checkbox');
  await admin.tap('Al Frost', 'checkbox');
  await admin.tap('Decline 2');
  await admin.tap('Decline');
  await admin.tap('Approve all 2');
  await expect(admin.text('Nobody is waiting')).toBeVisible();
  await admin.tap('Back');

  await admin.tap('Admin', 'tab');
  await admin.tap('Members');
  await expect(admin.find('button', 'Jo Park')).toBeVisible();
  await expect(admin.find('button', 'Kit Ray')).toBeHidden();
  await admin.page.getByLabel('Search members').fill('MULLER zoe');
  await expect(admin.find('button', 'Jo Park')).toBeHidden();
  await admin.tap('Zoë Müller');
  await admin.tap('Make admin');
  await admin.tap('Change role');
  await expect(zoe.find('tab', 'Admin')).toBeVisible();
  await expect.poll(() => savedOn(zoe)).toContain('Ben Okafor');

  await admin.tap('Zoë Müller, Admin');
  await admin.tap('Remove from club');
  await admin.tap('Remove member');
  await expect(admin.text('Nobody of that name')).toBeVisible();
  await expect(zoe.find('heading', 'Find your club')).toBeVisible();
  await expect.poll(() => savedOn(zoe)).not.toMatch(/Ben Okafor|Winter Boxes|Riverside/);
});

test("a player opens an opponent's page, changes their name, switches club and leaves one @members", async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(404);
  const club = await world.club(['Asha Patel', 'Ben Okafor']);
  const [asha, ben] = club.players;
  await play(await startCompetition(club, club.players), asha, ben, '11-1 11-1 11-1');
  await admit(await world.club([], { name: 'Harbour Padel' }), asha);
  const phone = await phoneOf(asha);

  await phone.openCompetition('Winter Boxes');
  await phone.tap(/^2nd, Ben Okafor/);
  await expect(phone.find('listitem', 'Lost 1')).toBeVisible();
  await phone.tap(/you won 3–0/);
  await phone.tap(/^Asha Patel/);
  await expect(phone.find('listitem', 'Won 1')).toBeVisible();

  await phone.page.goto('/');
  await phone.tap('Profile', 'tab');
  await phone.tap('Edit name');
  await phone.fill('Name', 'Asha Reid');
  await phone.tap('Save');
  await expect(phone.find('button', /Asha Reid.*you won 3–0/)).toBeVisible();

  await phone.tap('Switch club, Riverside Rackets');
  await phone.tap(/^Harbour Padel/);
  await expect(phone.find('heading', 'Harbour Padel')).toBeVisible();
  await phone.tap('Profile', 'tab');
  await phone.tap('Leave club, Harbour Padel');
  await phone.tap('Leave club');
  await expect(phone.find('heading', 'Riverside Rackets')).toBeVisible();
});

test('from Subscribe, the last admin hands an expired club over, and the next one closes it @members', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(404);
  const club = await world.club(['Asha Patel']);
  await world.passTime(31 * DAY_MS);

  const olivia = await phoneOf(club.admin);
  await olivia.tap(/^Leave club/);
  await olivia.tap('Choose the next admin');
  await olivia.tap('Asha Patel');
  await olivia.tap('Hand over and leave');
  await expect(olivia.find('heading', 'Find your club')).toBeVisible();

  const asha = await phoneOf(club.players[0]);
  await asha.tap('Close club, Riverside Rackets');
  await asha.tap('Close club');
  await expect(asha.find('heading', 'Find your club')).toBeVisible();
});
