import { announce, startCompetition } from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';

test('only tennis players see an announcement to tennis @acceptance-8', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Asha Patel', 'Ben Okafor', 'Cy Young']);
  const [asha, ben, cy] = club.players;
  await startCompetition(club, [asha, ben], { sport: 'tennis' });
  await startCompetition(club, [ben, cy], { sport: 'squash' });
  const tennisPlayer = await phoneOf(asha);
  await expect(tennisPlayer.text('No announcements yet')).toBeVisible();

  const admin = await phoneOf(club.admin);
  await admin.tap('Admin', 'tab');
  await admin.tap('Announcements');
  await admin.tap('New announcement');
  await expect(admin.text('4 members will see this.')).toBeVisible();
  await admin.tap('Tennis', 'checkbox');
  await expect(admin.text('2 members will see this.')).toBeVisible();
  await admin.fill('Title', 'New balls');
  await admin.tap('Post and notify');
  await expect(admin.text('Write your message')).toBeVisible();
  await admin.fill('Message', 'Collect a tube from the desk.');
  await admin.tap('Post and notify');
  await expect(admin.find('button', 'Read: New balls')).toBeVisible();

  await expect(tennisPlayer.text('Collect a tube from the desk.')).toBeVisible();
  const squashPlayer = await phoneOf(cy);
  await expect(squashPlayer.text('No announcements yet')).toBeVisible();
});

test('Home folds after two announcements, and follows edits and deletions', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club();
  for (const title of ['AGM', 'Club night', 'Car park']) await announce(club, title);
  const admin = await phoneOf(club.admin);
  const rows = admin.text(/^(AGM|Car park|\w+ night)$/);
  await expect(rows).toHaveText([/^Car park/, /^Club night/]);
  await admin.tap('See all announcements');
  await admin.tap('Read: AGM');
  await expect(admin.text(/^Olivia Grant · .* · All members$/)).toBeVisible();
  await admin.tap('Back');
  await admin.tap('Back');

  await admin.tap('Admin', 'tab');
  await admin.tap('Announcements');
  await admin.tap('Edit: Club night');
  await admin.fill('Title', 'Quiz night');
  await admin.tap('Back');
  await admin.tap('Cancel');
  await admin.tap('Save');
  await admin.tap('Edit: Quiz night');
  await admin.fill('Title', 'Second thoughts');
  await admin.tap('Back');
  await admin.tap('Discard');
  await admin.tap('Delete: Car park');
  await admin.tap('Delete announcement');
  await expect(admin.find('dialog')).toBeHidden();
  await admin.tap('Back');
  await admin.tap('Home', 'tab');
  await expect(rows).toHaveText([/^Quiz night/, /^AGM/]);
  await expect(admin.find('button', 'See all announcements')).toBeHidden();
  await admin.tap('Read: Quiz night');
  await expect(admin.text(/Edited$/)).toBeVisible();
});
