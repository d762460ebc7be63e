import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import {
  admit,
  apply,
  draftCompetition,
  fixturesOf,
  play,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const WIN = '11-1 11-1 11-1';

const remove = ({ admin }, { id }) => admin.call(api.removeMember, { id });
const names = ({ items }) => items.map(({ name }) => name);
const entered = async ({ admin }, { id }) =>
  (await admin.call(api.listEntrants, { id })).items.map(({ members }) => members[0].name);

test('a search ignores case, accents, punctuation and the order of words', async () => {
  const everyone = ['Ann McDonald-Reid', "Callum O'Neill", 'Łukasz Søren', 'Zoë Müller', '王小明'];
  const { id, admin } = await world.club(everyone);
  const find = async (search) =>
    names(await admin.call(api.listMembers, { id, query: { search } }));
  const searches = [
    ['donald', 'reid-mcdonald', 'ann reid'],
    ['oneill', 'O’Neill', 'o neill'],
    ['lukasz soren'],
    ['zoe', 'MÜLLER z', ' Zoe\u0308 '],
    ['小明'],
  ];

  for (const [index, typed] of searches.entries())
    for (const search of typed) expect(await find(search), search).toEqual([everyone[index]]);
  expect(await find('z_e%r\\')).toEqual([]);
  expect(await find('')).toEqual(everyone.toSpliced(3, 0, 'Olivia Grant'));
});

test('many applicants are approved or declined at once, and a second decision changes nothing', async () => {
  const club = await world.club();
  const people = await Promise.all(
    ['Asha', 'Ben', 'Cara', 'Dev'].map(async (name) => apply(club, await world.person(name))),
  );
  const decide = (some, decision) =>
    club.admin.call(api.decideApplicants, {
      id: club.id,
      body: { memberIds: some.map(({ id }) => id), decision },
    });

  await decide(people.slice(0, 2), 'approve');
  await decide(people, 'decline');

  const accounts = await Promise.all(people.map(({ call }) => call(api.getAccount, {})));
  expect(accounts.map(({ memberships }) => memberships[0].status)).toEqual([
    'active',
    'active',
    'declined',
    'declined',
  ]);
});

test('a removed admin loses access and their stream at once, and comes back only as a member', async () => {
  const club = await world.club(['Asha']);
  const [asha] = club.players;
  await club.admin.call(api.setRole, { id: asha.id, body: { role: 'admin' } });
  const stream = await asha.call(api.followClub, { id: club.id });

  await Promise.all([remove(club, asha), remove(club, asha)]);

  expect(await stream.text()).toContain('{"topic":"members"}');
  await expect(asha.call(api.getHome, { id: club.id })).rejects.toMatchObject({ code: 'notFound' });
  expect((await asha.call(api.getAccount, {})).memberships).toEqual([]);
  await admit(club, asha);
  expect((await asha.call(api.getAccount, {})).memberships).toMatchObject([
    { id: asha.id, role: 'member' },
  ]);
});

test('in a box of five, the two matches of someone removed still count, and they get no others', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara', 'Dev', 'Eve']);
  const [asha, ben, , , eve] = club.players;
  const league = await startCompetition(club, club.players, { boxSize: 5 });
  await play(league, asha, eve, WIN);
  await play(league, eve, ben, WIN);

  await remove(club, eve);
  await club.admin.call(api.generateFixtures, { id: league.id });

  const toPlay = await fixturesOf(asha, league);
  expect(toPlay).toHaveLength(6);
  expect(
    toPlay.flatMap(({ sideA, sideB }) => [...sideA, ...sideB].map(({ id }) => id)),
  ).not.toContain(eve.id);
  expect((await asha.call(api.listHistory, { id: league.id })).items).toHaveLength(2);
  const { rows } = await asha.call(api.getTable, { id: league.id });
  expect(Object.fromEntries(rows.map(({ members, points }) => [members[0].name, points]))).toEqual({
    Eve: 6,
    Asha: 5,
    Ben: 1,
    Cara: 0,
    Dev: 0,
  });
});

test('removal withdraws from drafts, leagues, ladders and pairs, and leaves what has finished', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara', 'Dev']);
  const [asha, ben, cara, dev] = club.players;
  const unfinished = [
    await draftCompetition(club, [asha, cara]),
    await startCompetition(club, [asha, cara]),
    await startCompetition(club, [asha, cara], { type: 'ladder' }),
    await startCompetition(
      club,
      [
        [ben, asha],
        [cara, dev],
      ],
      { format: 'doublesFixed' },
    ),
  ];
  const finished = await startCompetition(club, [asha, cara]);
  await club.admin.call(api.setCompetitionStatus, {
    id: finished.id,
    body: { status: 'finished' },
  });

  await remove(club, asha);

  for (const competition of unfinished) expect(await entered(club, competition)).toEqual(['Cara']);
  expect(await entered(club, finished)).toEqual(['Asha', 'Cara']);
});

test('nobody stays entered by being added at the instant that they are removed', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara', 'Dev']);
  const draft = await draftCompetition(club, []);
  for (const player of club.players) {
    const entry = club.admin.call(api.addEntrants, {
      id: draft.id,
      body: { entrants: [[player.id]] },
    });
    await Promise.all([remove(club, player), Promise.allSettled([entry])]);
  }
  expect(await entered(club, draft)).toEqual([]);
});

test("a member can't manage members, and another club's member is as unknown as nobody", async () => {
  const [club, other] = await Promise.all([world.club(['Asha']), world.club(['Ben'])]);
  const [asha] = club.players;
  await expect(
    asha.call(api.setRole, { id: asha.id, body: { role: 'admin' } }),
  ).rejects.toMatchObject({ code: 'forbidden' });
  await expect(remove({ admin: asha }, club.admin)).rejects.toMatchObject({ code: 'forbidden' });

  for (const id of [other.players[0].id, randomUUID()]) {
    await expect(remove(club, { id })).rejects.toMatchObject({ code: 'notFound' });
    await expect(
      club.admin.call(api.leaveClub, { id: club.id, body: { successorId: id } }),
    ).rejects.toMatchObject({ code: 'notFound' });
  }
});
