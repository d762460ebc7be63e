import { api } from '@league/contract';
import { addMatchPhoto, addProfilePhoto, approvePhoto, enter } from '@league/dev/actors/index.ts';
import { drawCourt, drawPortrait } from '@league/dev/pictures/drawings.ts';
import sharp from 'sharp';
import { expect, test } from '../support/journey.ts';
import { Phone } from '../support/phone.ts';
import { choosePicture, filesOf } from '../support/pictures.ts';
import { setSignal } from '../support/signal.ts';
import { smallBox } from '../support/smallBox.ts';

const UPLOADS = /photos\?uploadId=/;

const atMatch = ({ id }) => ({ path: `/match?id=${id}` });

async function enterWithPhoto(phone, picture) {
  await choosePicture(phone, 'Add a photo, Optional', picture);
  for (let game = 0; game < 3; game += 1) await phone.tap('You won 11–5');
  await phone.tap('Submit: you won 3–0');
}

/** Runs the phone's timers on until something has happened. */
function hurry(phone, check) {
  return expect(async () => {
    await phone.page.clock.fastForward(10_000);
    await check();
  }).toPass({ intervals: [200] });
}

test('a match photo is hidden from other members until the admin approves it @acceptance-10', async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world);
  const asha = await phoneOf(box.asha);
  await asha.tap('Enter score: v Ben');
  const upload = asha.page.waitForRequest(UPLOADS);
  await enterWithPhoto(
    asha,
    await sharp(await drawCourt(0))
      .resize(2400)
      .toBuffer(),
  );
  expect(await sharp((await upload).postDataBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
  });
  await asha.tap(/you won 3–0/);
  await expect(asha.text('Awaiting approval')).toBeVisible();

  const ben = await phoneOf(box.ben, atMatch(box.match));
  await expect(ben.find('button', 'Add a photo')).toBeVisible();
  await expect(ben.find('button', /^Match photo/)).toHaveCount(0);

  const admin = await phoneOf(box.admin);
  await admin.tap('Admin', 'tab');
  await admin.tap('Photo moderation, 1 waiting');
  await admin.tap('Approve: Match photo from Asha');
  await expect(admin.text('No photos to review')).toBeVisible();

  await expect(ben.page.getByAltText('Match photo from Asha')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await expect(asha.text('Awaiting approval')).toHaveCount(0);
});

test('a photo waits out having no signal and the app being closed, then follows its result once @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('net::ERR_');
  const box = await smallBox(world);
  const before = await phoneOf(box.asha);
  const context = before.page.context();
  await before.tap('Enter score: v Ben');
  await before.page.clock.install();
  await context.setOffline(true);
  await enterWithPhoto(before, await drawCourt(0));
  await expect(before.text('Waiting to upload')).toBeVisible();

  // A profile photo has no result to wait for, so it is tried again and again.
  let tries = 0;
  before.page.on('requestfailed', (request) => (tries += Number(UPLOADS.test(request.url()))));
  await before.tap('Profile', 'tab');
  await choosePicture(before, 'Add your photo', await drawPortrait(0));
  await hurry(before, () => expect(tries).toBeGreaterThan(4));
  await setSignal(before, 'off');
  await before.page.close();

  const after = new Phone(await context.newPage());
  await setSignal(after, 'on');
  const sent = [];
  after.page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.method() === 'POST' && pathname.startsWith('/matches/'))
      sent.push(pathname.split('/').at(-1));
  });
  await after.page.goto('/');
  await expect(after.text('Awaiting confirmation')).toBeVisible();
  await expect(after.text('Waiting to upload')).toHaveCount(0);
  expect(sent).toEqual(['result', 'photos']);
  await expect(async () => {
    const { items } = await box.admin.call(api.listPhotosToReview, { id: box.club.id });
    expect(items.map((photo) => photo.context).sort()).toEqual(['match', 'profile']);
  }).toPass();
});

test('a denied library prompts for Settings, and an upload fails after three retries @photos', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('ERR_CONNECTION_RESET');
  const club = await world.club(['Asha']);
  const asha = await phoneOf(club.players[0]);
  await asha.page.evaluate(() => sessionStorage.setItem('stand-in:photo-library-denied', 'yes'));
  await asha.tap('Profile', 'tab');
  await asha.tap('Add your photo');
  await asha.tap('Open Settings');
  await choosePicture(asha, 'Add your photo', Buffer.from('Not a picture'));
  await expect(asha.text('Choose a JPEG, PNG or WebP picture')).toBeVisible();

  let tries = 0;
  await asha.page.context().route(UPLOADS, (upload) => {
    tries += 1;
    return upload.abort('connectionreset');
  });
  await asha.page.clock.install();
  await choosePicture(asha, 'Add your photo', await drawPortrait(0));
  await hurry(asha, () => expect(tries).toBeGreaterThan(3));
  await expect(asha.text('Upload failed')).toBeVisible();
  expect(tries).toBe(4);

  await asha.page.context().unroute(UPLOADS);
  await asha.tap('Retry');
  await expect(asha.text('Awaiting approval')).toBeVisible();
});

test("a member reports a photo and hides someone's photos, and rejecting deletes the file @photos", async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests(404);
  const { club, asha, match, ...box } = await smallBox(world);
  await enter(asha, match, '11-5 11-5 11-5');
  await approvePhoto(club, await addMatchPhoto(match, asha));
  await approvePhoto(club, await addProfilePhoto(club, asha));

  const ben = await phoneOf(box.ben, atMatch(match));
  const pictures = ben.page.locator('img[src^="blob:"]');
  for (const button of ['Match photo from Asha', 'Report photo', 'Offensive or unsuitable'])
    await ben.tap(button);
  await expect(ben.find('button', 'Match photo from Asha')).toHaveCount(0);

  await expect(pictures).not.toHaveCount(0);
  for (const button of [/^Asha/, 'Profile photo from Asha', /^Hide photos from Asha/])
    await ben.tap(button);
  await expect(pictures).toHaveCount(0);
  await ben.page.goto('/');
  await ben.tap('Profile', 'tab');
  for (const button of [/^Hidden photos/, 'Show photos from Asha', 'Club photos'])
    await ben.tap(button);
  await expect(ben.page.getByAltText('Profile photo from Asha')).toBeVisible();

  const admin = await phoneOf(club.admin);
  await admin.tap('1 photo to review');
  await expect(admin.text('Offensive or unsuitable')).toBeVisible();
  await admin.tap('Reject: Match photo from Asha');
  await admin.tap('Reject it');
  await expect(admin.text('No photos to review')).toBeVisible();
  expect(await filesOf(world, club)).toHaveLength(1);
});
