import { randomUUID } from 'node:crypto';
import { api, LIMITS } from '@league/contract';
import { addSponsor } from '@league/dev/actors/index.ts';
import { drawLogo } from '@league/dev/pictures/drawings.ts';
import { filesOf, loadPicture } from '@league/test/support/pictures.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const logo = await drawLogo('rings');
const sponsorsOf = async (club, viewer = club.admin) =>
  (await viewer.call(api.listSponsors, { id: club.id })).sponsors;
const orderOf = async (club) => (await sponsorsOf(club)).map(({ order, name }) => order + name);

test('members see only active sponsors, and nobody outside the club sees a logo', async () => {
  const club = await world.club(['Asha']);
  const [asha] = club.players;
  const { id, logoUrl } = await addSponsor(club, { name: 'Bakery' });
  expect(await sponsorsOf(club, asha)).toMatchObject([{ name: 'Bakery', link: null }]);
  expect((await loadPicture(world, asha, logoUrl)).headers.get('Content-Type')).toBe('image/webp');
  expect((await loadPicture(world, await world.person('Sam'), logoUrl)).status).toBe(404);

  await club.admin.call(api.editSponsor, { id, body: { name: 'Bakery', active: false } });
  expect(await sponsorsOf(club, asha)).toEqual([]);
  expect((await loadPicture(world, asha, logoUrl)).status).toBe(404);
  expect(await sponsorsOf(club)).toMatchObject([{ active: false }]);
});

test('a link is a web address, and gets its https:// if that was left off', async () => {
  const club = await world.club();
  const add = (link) => addSponsor(club, { name: 'Bakery', link }, logo);
  for (const link of [
    'javascript:alert(1)',
    'ftp://a.example',
    'https://a.example@b.example',
    'a b',
  ])
    await expect(add(link)).rejects.toMatchObject({ fields: { link: expect.any(String) } });
  expect(await filesOf(world, club)).toEqual([]);

  expect((await add(' café.example/menu?a=1&b=2 ')).link).toBe('https://café.example/menu?a=1&b=2');
  expect((await add('HTTP://a.example')).link).toBe('http://a.example');
  expect((await add('')).link).toBeNull();
});

test('the order has no gaps after moving and deleting', async () => {
  const club = await world.club();
  const added = {};
  for (const name of 'ABC') added[name] = await addSponsor(club, { name }, logo);
  await club.admin.call(api.moveSponsor, { id: added.C.id, body: { order: 1 } });
  expect(await orderOf(club)).toEqual(['1C', '2A', '3B']);
  await club.admin.call(api.deleteSponsor, { id: added.A.id });
  expect(await orderOf(club)).toEqual(['1C', '2B']);
  expect(await filesOf(world, club)).toHaveLength(2);
});

test('a sponsor that is sent twice is added once, and a new logo replaces its file', async () => {
  const club = await world.club();
  const input = { id: club.id, query: { uploadId: randomUUID(), name: 'A' }, body: logo };
  const [first] = await Promise.all([1, 2].map(() => club.admin.call(api.addSponsor, input)));
  expect(await orderOf(club)).toEqual(['1A']);

  await club.admin.call(api.replaceSponsorLogo, { id: first.id, body: await drawLogo('hills') });
  const [{ logoUrl }] = await sponsorsOf(club);
  expect((await loadPicture(world, club.admin, logoUrl)).status).toBe(200);
  expect((await loadPicture(world, club.admin, first.logoUrl)).status).toBe(404);
  expect(await filesOf(world, club)).toHaveLength(1);
});

test('one sponsor too many is refused, naming the limit, however many are sent at once', async () => {
  const club = await world.club();
  const outcomes = await Promise.allSettled(
    Array.from({ length: LIMITS.sponsors + 1 }, () => addSponsor(club, { name: 'A' }, logo)),
  );
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    'A club can have 30 sponsors at most',
  ]);
});
