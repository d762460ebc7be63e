import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import {
  announce,
  draftCompetition,
  everyPage,
  registerPhone,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile({ settings: { TRIAL_DAYS: '365' } });
const TENNIS = { targetSports: ['tennis'] };

const titlesOf = (items) => items.map(({ title }) => title);
const onHome = async (viewer, { id }) =>
  titlesOf((await viewer.call(api.getHome, { id })).announcements.items);
const countOf = async ({ id, admin }, sports) =>
  (await admin.call(api.countAudience, { id, query: { sports } })).members;
async function toldOf({ id }) {
  await world.finishJobs();
  return world.notifier.tokensToldOf('announcement', id);
}

test('those who are counted are those who see it and are notified, once each', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cy']);
  const [asha, ben, cy] = club.players;
  const [ashas, bens, cys] = await Promise.all(club.players.map((who) => registerPhone(who)));
  await startCompetition(club, [asha, ben], { sport: 'tennis' });
  await startCompetition(club, [ben, cy], { sport: 'squash' });
  await draftCompetition(club, [cy], { sport: 'tennis' });

  const tennis = await announce(club, 'New balls', TENNIS);
  expect(await countOf(club, ['tennis'])).toBe(2);
  expect(await toldOf(tennis)).toEqual([ashas, bens].sort());
  expect(await onHome(asha, club)).toEqual(['New balls']);
  expect(await onHome(cy, club)).toEqual([]);
  expect((await cy.call(api.listAnnouncements, { id: club.id })).items).toEqual([]);
  await expect(cy.call(api.getAnnouncement, { id: tennis.id })).rejects.toMatchObject({
    code: 'notFound',
  });

  expect(await onHome(club.admin, club)).toEqual([]);
  expect((await club.admin.call(api.listAllAnnouncements, { id: club.id })).items).toEqual([
    tennis,
  ]);

  const twoSports = await announce(club, 'Restringing', { targetSports: ['squash', 'tennis'] });
  expect(await countOf(club, ['squash', 'tennis'])).toBe(3);
  expect(await toldOf(twoSports)).toEqual([ashas, bens, cys].sort());
  expect([await countOf(club, []), await countOf(club), await countOf(club, ['padel'])]).toEqual([
    4, 4, 0,
  ]);
});

test('a sport stays yours for 30 days after its competition finishes', async () => {
  const club = await world.club(['Asha']);
  const { id } = await startCompetition(club, [club.admin, ...club.players], { sport: 'tennis' });
  await club.admin.call(api.setCompetitionStatus, { id, body: { status: 'finished' } });
  await announce(club, 'AGM');
  await world.passTime(29 * DAY_MS);
  await announce(club, 'New balls', TENNIS);
  expect(await onHome(club.players[0], club)).toEqual(['New balls', 'AGM']);
  await world.passTime(DAY_MS);
  expect(await onHome(club.players[0], club)).toEqual(['AGM']);
});

test('Home holds the newest two, and the list pages through the rest', async () => {
  const club = await world.club();
  const { id, admin } = club;
  const titles = [];
  for (let number = 1; number <= 32; number += 1) {
    world.clock.advance(1000);
    titles.unshift((await announce(club, `News ${number}`)).title);
    if (number <= 3)
      expect((await admin.call(api.getHome, { id })).announcements.hasOlder).toBe(number === 3);
  }
  expect(await onHome(admin, club)).toEqual(['News 32', 'News 31']);
  expect(
    titlesOf(
      await everyPage((cursor) => admin.call(api.listAnnouncements, { id, query: { cursor } })),
    ),
  ).toEqual(titles);
});

test('posting twice, rewording and editing make one announcement and one notification', async () => {
  const club = await world.club();
  const token = await registerPhone(club.admin);
  const draftId = randomUUID();
  const [first, second] = await Promise.all([
    announce(club, 'AGM', { draftId }),
    announce(club, 'AGM', { draftId }),
  ]);
  expect(second).toEqual({ ...first, editedAt: null, authorName: 'Olivia Grant' });
  await announce(club, 'AGM tonight', { draftId });
  expect(await onHome(club.admin, club)).toEqual(['AGM tonight']);

  const body = { title: 'AGM moved', body: 'Now <b>Friday</b>.\n\nSorry!', targetSports: [] };
  expect(await club.admin.call(api.editAnnouncement, { id: first.id, body })).toEqual({
    ...first,
    ...body,
    editedAt: expect.any(String),
  });
  expect(await toldOf(first)).toEqual([token]);

  await club.admin.call(api.deleteAnnouncement, { id: first.id });
  expect(await onHome(club.admin, club)).toEqual([]);
});

test("neither a member nor another club's admin can change one", async () => {
  const club = await world.club(['Asha']);
  const { id } = await announce(club, 'AGM');
  const body = { title: 'Mine', body: 'Mine', targetSports: [] };
  for (const [who, code] of [
    [club.players[0], 'forbidden'],
    [(await world.club()).admin, 'notFound'],
  ]) {
    await expect(announce({ ...club, admin: who }, 'Mine')).rejects.toMatchObject({ code });
    await expect(who.call(api.editAnnouncement, { id, body })).rejects.toMatchObject({ code });
    await expect(who.call(api.deleteAnnouncement, { id })).rejects.toMatchObject({ code });
  }
  expect(await onHome(club.admin, club)).toEqual(['AGM']);
});

test('bad input names its field and posts nothing', async () => {
  const club = await world.club([], { sports: ['squash'] });
  for (const bad of [
    { title: ' ' },
    { title: 'x'.repeat(81) },
    { body: '\n' },
    { body: 'x'.repeat(2001) },
    TENNIS,
  ]) {
    const refusal = await announce(club, 'AGM', bad).catch((error) => error);
    expect(Object.keys(refusal.fields)).toEqual(Object.keys(bad));
  }
  await expect(countOf(club, ['golf'])).rejects.toMatchObject({ code: 'invalid' });
  expect((await club.admin.call(api.listAllAnnouncements, { id: club.id })).items).toEqual([]);
});
