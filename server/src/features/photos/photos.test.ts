import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { addMatchPhoto, addProfilePhoto, admit, approvePhoto } from '@league/dev/actors/index.ts';
import { enter, fixtureBetween, startCompetition } from '@league/dev/actors/index.ts';
import { drawPortrait } from '@league/dev/pictures/drawings.ts';
import { filesOf, loadPicture } from '@league/test/support/pictures.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';
import { inTransaction } from '../../context.ts';
import { deletePhotosOfUser } from './removal.ts';

const world = await worldForFile();
const statusesFor = (viewers, { url }) =>
  Promise.all(viewers.map(async (viewer) => (await loadPicture(world, viewer, url)).status));
const queueOf = async ({ id, admin }) => (await admin.call(api.listPhotosToReview, { id })).items;
const photosOf = async (viewer, { id }) => (await viewer.call(api.listMatchPhotos, { id })).photos;
const avatarOf = async ({ id, admin }, member) =>
  (await admin.call(api.listMembers, { id })).items.find((each) => each.id === member.id).photoUrl;

async function playedMatch() {
  const club = await world.club(['Asha', 'Ben', 'Cy']);
  const [asha, ben, cy] = club.players;
  const league = await startCompetition(club, club.players);
  const match = await enter(asha, await fixtureBetween(league, asha, ben), '11-5 11-5 11-5');
  return { club, admin: club.admin, asha, ben, cy, league, match };
}

test('until it is approved, only its uploader and their admins can load a photo', async () => {
  const { club, admin, asha, ben, match } = await playedMatch();
  const viewers = [asha, admin, ben, (await world.club()).admin, null];
  const photo = await addMatchPhoto(match, asha);
  expect(await statusesFor(viewers, photo)).toEqual([200, 200, 404, 404, 401]);
  expect(await photosOf(ben, match)).toEqual([]);
  expect((await ben.call(api.listClubPhotos, { id: club.id })).items).toEqual([]);
  expect((await admin.call(api.getHome, { id: club.id })).admin.photos).toBe(1);

  await approvePhoto(club, photo);
  expect(await statusesFor(viewers, photo)).toEqual([200, 200, 200, 404, 401]);
  expect(await photosOf(ben, match)).toMatchObject([{ id: photo.id, can: { report: true } }]);
  expect((await admin.call(api.getHome, { id: club.id })).admin.photos).toBe(0);
});

test('rejecting deletes the file and tells the uploader, and it stays rejected', async () => {
  const { club, admin, asha, match } = await playedMatch();
  const photo = await addMatchPhoto(match, asha);
  expect(await filesOf(world, club)).toHaveLength(1);
  await admin.call(api.rejectPhoto, { id: photo.id });
  expect(await statusesFor([asha, admin], photo)).toEqual([404, 404]);
  expect(await filesOf(world, club)).toEqual([]);
  expect(await photosOf(asha, match)).toMatchObject([{ status: 'rejected' }]);
  await expect(approvePhoto(club, photo)).rejects.toMatchObject({ code: 'conflict' });
});

test('an upload that is sent again takes effect once, even after its rejection', async () => {
  const club = await world.club(['Asha']);
  const input = { id: club.id, query: { uploadId: randomUUID() }, body: await drawPortrait(0) };
  const send = () => club.players[0].call(api.uploadProfilePhoto, input);
  const [first, second] = await Promise.all([send(), send()]);
  expect(second).toEqual(first);
  expect(await queueOf(club)).toHaveLength(1);
  expect(await filesOf(world, club)).toHaveLength(1);

  await club.admin.call(api.rejectPhoto, { id: first.id });
  expect(await send()).toMatchObject({ id: first.id, status: 'rejected' });
  expect(await filesOf(world, club)).toEqual([]);
});

test('a profile photo stays until its replacement is approved, and goes when removed', async () => {
  const club = await world.club(['Asha']);
  const [asha] = club.players;
  const first = await addProfilePhoto(club, asha);
  expect(await avatarOf(club, asha)).toBeNull();
  await approvePhoto(club, first);
  await addProfilePhoto(club, asha);
  const latest = await addProfilePhoto(club, asha);
  expect(await queueOf(club)).toMatchObject([{ id: latest.id }]);
  expect(await avatarOf(club, asha)).toBe(first.url);
  expect((await club.admin.call(api.getProfilePhoto, { id: asha.id })).photo.id).toBe(first.id);

  await approvePhoto(club, latest);
  expect(await avatarOf(club, asha)).toBe(latest.url);
  expect(await filesOf(world, club)).toHaveLength(1);
  await asha.call(api.removePhoto, { id: latest.id });
  expect(await avatarOf(club, asha)).toBeNull();
  expect(await filesOf(world, club)).toEqual([]);
});

test('approving and rejecting at the same instant leaves no avatar without a file', async () => {
  const club = await world.club(['Asha']);
  const { id } = await addProfilePhoto(club, club.players[0]);
  await Promise.allSettled(
    [api.rejectPhoto, api.approvePhoto].map((verdict) => club.admin.call(verdict, { id })),
  );
  expect(await avatarOf(club, club.players[0])).toBeNull();
  expect(await filesOf(world, club)).toEqual([]);
});

test('a match photo needs a result, and comes from a player or an admin', async () => {
  const { club, admin, asha, cy, league, match } = await playedMatch();
  await expect(addMatchPhoto(match, cy)).rejects.toMatchObject({ code: 'forbidden' });
  const unplayed = await fixtureBetween(league, asha, cy);
  await expect(addMatchPhoto(unplayed, cy)).rejects.toMatchObject({ code: 'conflict' });
  expect(await filesOf(world, club)).toEqual([]);
  expect(await addMatchPhoto(match, admin)).toMatchObject({ status: 'pending' });
});

test("nobody removes another's photo, and another club's ids are unknown ones", async () => {
  const club = await world.club(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  const other = await world.club();
  const { id } = await addProfilePhoto(club, asha);
  for (const attempt of [
    () => ben.call(api.removePhoto, { id }),
    () => ben.call(api.reportPhoto, { id, body: { reason: 'other' } }),
    () => other.admin.call(api.approvePhoto, { id }),
    () => other.admin.call(api.rejectPhoto, { id }),
    () => other.admin.call(api.hidePhotosOf, { id: other.id, memberId: asha.id }),
  ])
    await expect(attempt()).rejects.toMatchObject({ code: 'notFound' });
  expect(await queueOf(club)).toMatchObject([{ id, status: 'pending' }]);
});

test('a report sends a photo back to the queue once, and out of sight of whoever made it', async () => {
  const { club, asha, ben, cy, match } = await playedMatch();
  const photo = await approvePhoto(club, await addMatchPhoto(match, asha));
  const report = (member, reason) =>
    member.call(api.reportPhoto, { id: photo.id, body: { reason } });
  await report(ben, 'offensive');
  expect(await queueOf(club)).toMatchObject([{ id: photo.id, reportedAs: ['offensive'] }]);
  expect(await photosOf(ben, match)).toEqual([]);
  expect(await photosOf(cy, match)).toHaveLength(1);

  await approvePhoto(club, photo);
  await report(ben, 'offensive');
  expect(await queueOf(club)).toEqual([]);
  await report(cy, 'noConsent');
  expect(await queueOf(club)).toMatchObject([{ reportedAs: ['noConsent'] }]);
});

test("hiding a member's photos is for the viewer alone, and can be undone", async () => {
  const { club, asha, ben, cy, match } = await playedMatch();
  await approvePhoto(club, await addMatchPhoto(match, asha));
  const target = { id: club.id, memberId: asha.id };
  await Promise.all([ben.call(api.hidePhotosOf, target), ben.call(api.hidePhotosOf, target)]);
  expect(await photosOf(ben, match)).toEqual([]);
  expect(await photosOf(cy, match)).toHaveLength(1);
  await ben.call(api.showPhotosOf, target);
  expect(await photosOf(ben, match)).toHaveLength(1);
});

test("a person's photos go from every club, unless the deletion is rolled back", async () => {
  const [home, away] = [await world.club(['Asha']), await world.club()];
  const [asha] = home.players;
  await approvePhoto(home, await addProfilePhoto(home, asha));
  await addProfilePhoto(away, await admit(away, asha));
  await addProfilePhoto(away, away.admin);

  const abandoned = inTransaction(world.server.context(), async (ctx) => {
    await deletePhotosOfUser(ctx, asha.userId);
    throw new Error('Abandoned');
  });
  await expect(abandoned).rejects.toThrow('Abandoned');
  expect(await filesOf(world, home)).toHaveLength(1);

  await inTransaction(world.server.context(), (ctx) => deletePhotosOfUser(ctx, asha.userId));
  expect(await avatarOf(home, asha)).toBeNull();
  expect(await filesOf(world, home)).toEqual([]);
  expect(await filesOf(world, away)).toHaveLength(1);
});
