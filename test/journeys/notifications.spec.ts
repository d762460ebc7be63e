import { randomUUID } from 'node:crypto';
import {
  admit,
  announce,
  enter,
  fixtureBetween,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';
import { offerNotifications, pushTokenOf, tapNotification } from '../support/notifications.ts';

test('a tap opens the thing itself, in its club, whether the app was open or closed @push', async ({
  world,
  phoneOf,
}) => {
  const riverside = await world.club(['Asha Patel']);
  const hilltop = await world.club([], { name: 'Hilltop Padel' });
  const {
    admin,
    players: [asha],
  } = riverside;
  await admit(hilltop, asha);
  const league = await startCompetition(riverside, [asha, admin]);
  async function notificationOf({ id }) {
    await world.finishJobs();
    return world.notifier.sent.find(({ data }) => data.id === id);
  }
  const news = await notificationOf(await announce(hilltop, 'Courts closed'));
  const result = await notificationOf(
    await enter(admin, await fixtureBetween(league, admin, asha), '11-5 11-5 11-5'),
  );

  const phone = await phoneOf(asha);
  await expect(phone.find('tab', 'Home')).toBeVisible();
  for (const app of ['open', 'closed']) {
    await tapNotification(phone, result, app);
    await expect(phone.find('heading', 'Match')).toBeVisible();
    await expect(phone.find('button', 'Confirm or dispute')).toBeVisible();

    // The first tap switches club, and the second finds it already open.
    for (let taps = 0; taps < 2; taps += 1) {
      await tapNotification(phone, news, app);
      await expect(phone.find('heading', 'Courts closed')).toBeVisible();
      await phone.tap('Back');
      await expect(phone.find('heading', 'Hilltop Padel')).toBeVisible();
    }
  }

  await tapNotification(phone, { data: { ...result.data, clubId: randomUUID() } }, 'open');
  await tapNotification(phone, { data: { ...result.data, type: 'fromANewerServer' } }, 'open');
  await phone.tap('Read: Courts closed');
  await expect(phone.find('heading', 'Courts closed')).toBeVisible();
});

test('a player with a match to play is offered notifications, and signing out ends them @push', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('ERR_FAILED');
  const club = await world.club(['Asha Patel']);
  const phone = await phoneOf(club.players[0]);
  await offerNotifications(phone);
  await expect(phone.text('No announcements yet')).toBeVisible();
  await expect(phone.find('button', 'Turn on notifications')).toBeHidden();

  await startCompetition(club, [club.admin, ...club.players]);
  await phone.tap('Turn on notifications');
  await phone.tap('Profile', 'tab');
  await expect(phone.find('button', 'Notifications, On')).toBeVisible();
  const { id } = await announce(club, 'AGM');
  await world.finishJobs();
  expect(world.notifier.tokensToldOf('announcement', id)).toEqual([await pushTokenOf(phone)]);

  await phone.page.route('**/auth/sign-out', (route) => route.abort());
  await phone.tap(/^Sign out/);
  await expect.poll(() => pushTokenOf(phone)).toBeNull();
});
