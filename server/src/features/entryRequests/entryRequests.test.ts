import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { askToEnter, boxesOf, closePeriod, decideEntry } from '@league/dev/actors/index.ts';
import { draftCompetition, fixturesOf, startCompetition } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fi', 'Gus', 'Hal']);
const { admin } = club;
const [al, bo, cy, di, ed, fi, gus, hal] = club.players;
const waitingFor = async ({ name }) =>
  (await admin.call(api.listEntryRequests, { id: club.id })).items.filter(
    ({ competitionName }) => competitionName === name,
  );

test('a request sent twice waits once, and approving it draws their fixtures', async () => {
  const league = await startCompetition(club, [al, bo], { name: 'Twice' });
  await Promise.all([askToEnter(cy, league), askToEnter(cy, league)]);
  expect(await waitingFor(league)).toMatchObject([{ members: [{ name: 'Cy' }], canWait: true }]);
  await decideEntry(club, cy, 'now');
  expect(await fixturesOf(cy, league)).toHaveLength(3);
  expect(await waitingFor(league)).toEqual([]);
  await expect(askToEnter(cy, league)).rejects.toThrow('Cy is already in this competition');
});

test('a ladder has no next period to wait for, and someone declined can ask again', async () => {
  const { id } = await startCompetition(club, [al, bo], { type: 'ladder' });
  await askToEnter(cy, { id });
  await expect(decideEntry(club, cy, 'nextPeriod')).rejects.toThrow('Only a box league');
  await decideEntry(club, cy, 'decline');
  expect(await cy.call(api.getMyEntry, { id })).toMatchObject({
    request: null,
    can: { ask: true },
  });
});

test('a request outlasts its period, and cancelling it gives up the proposed place', async () => {
  const league = await startCompetition(club, [al, bo]);
  await askToEnter(cy, league);
  const draft = await closePeriod(club, league);
  await decideEntry(club, cy, 'now');
  expect(await boxesOf(club, draft)).toEqual(['Al, Bo, Cy']);
  await cy.call(api.cancelEntryRequest, { id: league.id });
  expect(await boxesOf(club, draft)).toEqual(['Al, Bo']);
});

test('a pair needs a free partner from the club, who can cancel', async () => {
  const pairs = [
    [al, bo],
    [cy, di],
  ];
  const league = await startCompetition(club, pairs, { format: 'doublesFixed' });
  const outsider = (await world.club()).admin;
  for (const partner of [undefined, ed, outsider, { id: randomUUID() }]) {
    await expect(askToEnter(ed, league, partner)).rejects.toHaveProperty(
      'fields.partnerId',
      'Choose another member as your partner',
    );
  }
  await expect(askToEnter(ed, league, al)).rejects.toThrow('Al is already in');
  await askToEnter(ed, league, fi);
  await expect(askToEnter(gus, league, fi)).rejects.toThrow('Fi has already asked');
  await fi.call(api.cancelEntryRequest, { id: league.id });
  await askToEnter(gus, league, fi);
  await decideEntry(club, gus, 'now');
  expect(await boxesOf(club, league)).toEqual(['Al & Bo, Cy & Di, Gus & Fi']);
});

test('a draft takes no requests, and tells a member nothing', async () => {
  const { id } = await draftCompetition(club, [al, bo]);
  for (const endpoint of [api.getMyEntry, api.listPartners, api.cancelEntryRequest])
    await expect(cy.call(endpoint, { id })).rejects.toMatchObject({ code: 'notFound' });
  await expect(askToEnter(cy, { id })).rejects.toMatchObject({ code: 'notFound' });
});

test("a leaver's request goes with them", async () => {
  const league = await startCompetition(club, [al, bo], { name: 'Leaver' });
  await askToEnter(hal, league);
  await hal.call(api.leaveClub, { id: club.id, body: {} });
  expect(await waitingFor(league)).toEqual([]);
});
