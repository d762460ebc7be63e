import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { api, LIMITS, NOT_A_PICTURE } from '@league/contract';
import { addMatchPhoto, addProfilePhoto, addSponsor } from '@league/dev/actors/index.ts';
import { play, startCompetition } from '@league/dev/actors/index.ts';
import { drawCourt } from '@league/dev/pictures/drawings.ts';
import { DAY_MS, HOUR_MS } from '@league/rules';
import { filesOf, folderOf, loadPicture } from '@league/test/support/pictures.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

// No test can fill a real disk, so `fillDisk` makes one write stop part-way.
vi.mock('node:fs/promises', async (importReal) => {
  const real = await importReal();
  return { ...real, writeFile: vi.fn(real.writeFile) };
});

function fillDisk() {
  writeFile.mockImplementationOnce(async (path, bytes) => {
    await writeFile(path, bytes.subarray(0, 100));
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
}

const world = await worldForFile({ settings: { LOG_LEVEL: 'silent' } });
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const NO_ROOM = { code: 'unavailable', message: expect.stringContaining("can't store pictures") };

test('a stored photo is upright, 1600 pixels at most, and has no location data', async () => {
  const club = await world.club(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  const match = await play(await startCompetition(club, club.players), asha, ben, '11-5 11-5 11-5');
  const sideways = await blank(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif).toBeDefined();

  const reply = await loadPicture(world, asha, (await addMatchPhoto(match, asha, sideways)).url);
  const { width, height, exif } = await sharp(await reply.bytes()).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  expect(reply.headers.get('Content-Type')).toBe('image/jpeg');
  expect(reply.headers.get('Cache-Control')).toContain('private');
  expect(reply.headers.get('Vary')).toContain('Authorization');
});

test.each(['jpeg', 'png', 'webp'])('a %s is taken', async (format) => {
  const club = await world.club();
  await addProfilePhoto(club, club.admin, blank(40, 40).toFormat(format).toBuffer());
  expect(await filesOf(world, club)).toEqual([expect.stringMatching(/\.jpg$/)]);
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
test.each([
  ['nothing', () => Buffer.alloc(0), NOT_A_PICTURE],
  ['text', () => Buffer.from('Not a picture'), NOT_A_PICTURE],
  ['an SVG', () => Buffer.from(SVG), NOT_A_PICTURE],
  ['a GIF', () => blank(9, 9).gif().toBuffer(), NOT_A_PICTURE],
  ['a TIFF', () => blank(9, 9).tiff().toBuffer(), NOT_A_PICTURE],
  ['half a PNG', async () => (await drawCourt(0)).subarray(0, 5000), NOT_A_PICTURE],
  ['too many bytes', () => Buffer.alloc(LIMITS.photoBytes + 1), '5 MB'],
  ['too many pixels', () => blank(10_000, 5001).jpeg().toBuffer(), '50 megapixels'],
])('an upload of %s is refused with the reason, and leaves no file', async (_, make, reason) => {
  const club = await world.club();
  await expect(addProfilePhoto(club, club.admin, make())).rejects.toThrow(reason);
  expect(await filesOf(world, club)).toEqual([]);
});

test('a full disk is reported, leaves nothing half made, and keeps the earlier photo', async () => {
  const club = await world.club();
  const { id, admin } = club;
  const earlier = await addProfilePhoto(club, admin);
  const files = await filesOf(world, club);

  fillDisk();
  await expect(addProfilePhoto(club, admin)).rejects.toMatchObject(NO_ROOM);
  fillDisk();
  await expect(addSponsor(club, { name: 'Bakery' })).rejects.toMatchObject(NO_ROOM);

  expect(await filesOf(world, club)).toEqual(files);
  expect((await admin.call(api.getPhotoSettings, { id })).profilePhotos).toEqual([earlier]);
  expect((await admin.call(api.listSponsors, { id })).sponsors).toEqual([]);
});

test("a folder that can't be written is reported, and uploads work once it is mended", async () => {
  const club = await world.club();
  await addSponsor(club, { name: 'Bakery' });
  await rm(folderOf(world, club), { recursive: true });
  await writeFile(folderOf(world, club), 'In the way');
  await expect(addProfilePhoto(club, club.admin)).rejects.toMatchObject(NO_ROOM);
  await rm(folderOf(world, club));
  expect(await addProfilePhoto(club, club.admin)).toMatchObject({ status: 'pending' });
});

test('a file with no record is swept up after a day, and no other is', async () => {
  const club = await world.club();
  await addProfilePhoto(club, club.admin);
  await addSponsor(club, { name: 'Bakery' });
  const inUse = await filesOf(world, club);
  await writeFile(join(folderOf(world, club), 'stray.jpg'), 'Left by a crash');

  await world.passTime(HOUR_MS);
  expect(await filesOf(world, club)).toContain('stray.jpg');
  await world.passTime(DAY_MS);
  expect(await filesOf(world, club)).toEqual(inUse);
});
