import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, DEFAULT_TIME_ZONE } from '@league/contract';
import { apply, enter, everyPage, startCompetition } from '@league/dev/actors/index.ts';
import { DAY_MS, dayIn, HOUR_MS } from '@league/rules';
import { WEB_DIR } from '../support/buildWebApp.ts';
import { expect, test } from '../support/journey.ts';
import { submitWin } from '../support/scoring.ts';
import { relaunch, setSignal, waitUntilSaved } from '../support/signal.ts';
import { smallBox } from '../support/smallBox.ts';
import { startWorld } from '../support/world.ts';

test.beforeEach(({ allowFailedRequests }) => allowFailedRequests('net::ERR_'));

test('the app starts with no signal, and shows competitions never opened, with their age @offline', async ({
  world,
  phoneOf,
}) => {
  const { club, asha, ben, competition } = await smallBox(world);
  await startCompetition(club, [ben, asha], { type: 'ladder', name: 'Club Ladder' });
  const phone = await phoneOf(asha);
  await waitUntilSaved(phone, '/rungs', '/table', '/grid', `${competition.id}/fixtures`);
  await setSignal(phone, 'off');
  await phone.page.clock.setSystemTime(Date.now() + 3.5 * HOUR_MS);

  await relaunch(phone);
  await expect(phone.text('Last updated 3 hours ago')).toBeVisible();
  await phone.openCompetition('Winter Boxes');
  await expect(phone.find('listitem', /Asha \(you\), 0 points/)).toBeVisible();
  await expect(phone.text('Last updated 3 hours ago')).toBeVisible();
  await phone.tap('Grid', 'radio');
  await expect(phone.find('button', 'Enter score: Asha v Ben')).toBeVisible();
  await phone.tap('Fixtures', 'tab');
  await expect(phone.find('button', 'Enter score: v Ben')).toBeVisible();

  await phone.tap('Back');
  await phone.openCompetition('Club Ladder');
  await expect(phone.find('button', /^Challenge.* Ben/)).toBeVisible();
});

test('with no signal, a page seen earlier is as new as the list that leads to it @offline', async ({
  world,
  phoneOf,
}) => {
  const { asha, ben, match } = await smallBox(world);
  const phone = await phoneOf(asha);
  await phone.tap(/^v Ben/);
  await expect(phone.text('Share your number')).toBeVisible();
  await phone.tap('Back');
  await enter(ben, match, '11-1 11-1 11-1');
  await expect(phone.find('button', 'Confirm')).toBeVisible();

  await setSignal(phone, 'off');
  await phone.tap(/you lost/);
  await expect(phone.text('Awaiting confirmation')).toBeVisible();
});

test('a fixture far beyond the first page is scored with no signal @offline', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Asha', 'Ben', 'Cy', 'Di']);
  const [asha] = club.players;
  for (const name of ['Spring', 'Summer', 'Autumn', 'Winter']) {
    await startCompetition(club, [...club.players, club.admin], {
      name,
      type: 'fixtures',
      returnLeg: true,
    });
  }
  const fixtures = await everyPage((cursor) =>
    asha.call(api.listMyFixtures, { id: club.id, query: { cursor } }),
  );
  expect(fixtures.map(({ mySide }) => mySide !== null)).toEqual(Array(32).fill(true));

  const phone = await phoneOf(asha, { viewport: { width: 390, height: 4000 } });
  await waitUntilSaved(phone, '/my-fixtures');
  await setSignal(phone, 'off');
  await phone.tap('Show 27 more');
  await phone.tap('All your fixtures');
  const buttons = phone.find('button', /^Enter score/);
  await expect(buttons).toHaveCount(32);
  await buttons.last().click();
  await submitWin(phone);
  await expect(phone.text('Pending upload')).toBeVisible();
});

test('a score form left open overnight gives the new day @offline', async ({ world, phoneOf }) => {
  const { asha, match } = await smallBox(world);
  const phone = await phoneOf(asha);
  await phone.page.clock.install();
  await phone.tap('Enter score: v Ben');
  await expect(phone.find('radio', 'Today')).toBeChecked();
  await setSignal(phone, 'off');
  await world.passTime(DAY_MS);
  await phone.page.clock.fastForward(DAY_MS);

  await submitWin(phone);
  await setSignal(phone, 'on');
  await expect(phone.text('Awaiting confirmation')).toBeVisible();
  const { events } = await asha.call(api.getMatch, { id: match.id });
  expect(events[0].result.playedOn).toBe(dayIn(DEFAULT_TIME_ZONE, new Date(events[0].at)));
});

test('admin actions say that they need a connection @offline', async ({ world, phoneOf }) => {
  const club = await world.club();
  await apply(club, await world.person('Asha'));
  const phone = await phoneOf(club.admin);
  await phone.tap('Admin', 'tab');
  await phone.tap(/^Approvals/);
  await expect(phone.text('Asha')).toBeVisible();
  await setSignal(phone, 'off');
  await phone.tap(/^Approve.* Asha/);
  await expect(phone.text('This needs a connection')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text('Admin actions need a connection')).toBeVisible();
});

test('a new build replaces the one that the browser kept, which never answers for the server @offline', async ({
  page,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'league-web-'));
  await cp(WEB_DIR, folder, { recursive: true });
  const world = await startWorld({ settings: { WEB_DIR: folder } });
  try {
    await page.goto(world.url);
    await page.evaluate(async () => void (await navigator.serviceWorker.ready));
    expect(await (await page.goto(`${world.url}/health`)).json()).toEqual({ status: 'ok' });

    await appendFile(join(folder, 'index.html'), '<!-- the next build -->');
    await expect(async () => {
      const launch = await page.goto(world.url);
      await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
      expect(await launch.text()).toContain('the next build');
      expect(launch.fromServiceWorker()).toBe(true);
    }).toPass();
    expect(await page.evaluate(() => caches.keys())).toHaveLength(1);
  } finally {
    await world.close();
    await rm(folder, { recursive: true });
  }
});
