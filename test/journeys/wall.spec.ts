import { api } from '@league/contract';
import { confirm, enter, importList, play, putOnWall } from '@league/dev/actors/index.ts';
import { HOUR_MS } from '@league/rules';
import { expect, test } from '../support/journey.ts';
import { setSignal } from '../support/signal.ts';
import { smallBox } from '../support/smallBox.ts';

const TV = { viewport: { width: 1280, height: 720 }, isMobile: false, deviceScaleFactor: 1 };
const WIN = '11-5 5-11 11-5 11-5';

test('an admin puts a box on a TV, which shows each confirmed result until it is revoked @public', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  const box = await smallBox(world);
  const entered = await enter(box.ben, box.match, WIN);
  const admin = await phoneOf(box.admin);
  await admin.openCompetition('Winter Boxes');
  for (const button of ['Manage', /^On the wall/, 'Turn on the link']) await admin.tap(button);

  const tv = await phoneOf(null, { ...TV, path: await admin.text(/\/wall\//).innerText() });
  await expect(tv.find('row', '1 Ben 0')).toBeVisible();
  await confirm(box.asha, entered);
  await expect(tv.find('row', '1 Ben 3–1 5')).toBeVisible();

  allowFailedRequests(404);
  await admin.tap('Revoke');
  await admin.tap('Revoke link');
  await expect(tv.find('main')).toHaveText(/^This link isn't in use/);
  await expect(admin.find('button', 'Turn on the link')).toBeVisible();
});

test('a TV says when it is cut off, and catches up by itself @public', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('net::ERR_', 502);
  const box = await smallBox(world, {}, ['Cy']);
  const tv = await phoneOf(null, {
    ...TV,
    path: (await putOnWall(box.club, box.competition)).path,
  });
  await tv.page.clock.install();
  await tv.page.route('**/events', (request) => request.fulfill({ status: 502 }));
  await tv.page.reload();
  await setSignal(tv, 'off');
  await tv.page.clock.runFor('01:01');
  await expect(tv.text('Reconnecting…')).toBeVisible();
  await expect(tv.find('row', '1 Ben 0')).toBeVisible();

  await play(box.competition, box.ben, box.asha, WIN);
  await tv.page.unrouteAll();
  await setSignal(tv, 'on');
  const streaming = tv.page.waitForResponse(
    (reply) => reply.url().endsWith('/events') && reply.ok(),
  );
  await tv.page.clock.runFor('06');
  await expect(tv.find('row', '1 Ben 3–1 5')).toBeVisible();
  await expect(tv.text('Reconnecting…')).toHaveCount(0);
  await tv.page.clock.runFor('06');
  await streaming;
});

test('a large league turns on a TV, scrolls on a phone and prints on A4 @public', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club();
  const rows = Array.from({ length: 124 }, (_, n) => `Player ${n},${Math.floor(n / 4) + 1}`);
  const list = ['Name,Box', ...rows].join('\n');
  const { competitionId: id } = await importList(club, list, { name: 'Boxes', sport: 'squash' });
  await club.admin.call(api.generateFixtures, { id });
  const { path } = await putOnWall(club, { id });

  const tv = await phoneOf(null, { ...TV, path });
  // Stopped, so that the screens turn only when the journey says.
  await tv.page.clock.pauseAt(Date.now() + HOUR_MS);
  await tv.page.reload();
  await expect(tv.find('table', 'Box 5')).not.toBeInViewport();
  for (const box of [5, 9, 13, 17, 21, 25, 30, 31, 1]) {
    await tv.page.clock.runFor('15');
    await expect(tv.find('table', `Box ${box}`)).toBeInViewport({ ratio: 0.99 });
  }

  const pdf = (await tv.page.pdf({ preferCSSPageSize: true })).toString('latin1');
  // Thirty boxes need at least six sheets of 595 by 842 points.
  expect(pdf.match(/MediaBox \[0 0 59[45][\d.]* 84[12]/g).length).toBeGreaterThanOrEqual(6);

  const phone = await phoneOf(null, { viewport: { width: 320, height: 568 }, path });
  await phone.tap('Next page', 'link');
  await expect(phone.find('table', 'Box 31')).toBeInViewport({ ratio: 0.99 });
});
