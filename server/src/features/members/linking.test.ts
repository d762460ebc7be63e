import { api } from '@league/contract';
import {
  addByName,
  apply,
  enter,
  fixtureBetween,
  importList,
  play,
  startCompetition,
  startNight,
} from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const WIN = '11-1 11-1 11-1';

const link = ({ id, admin }, ...pairs) =>
  admin.call(api.decideApplicants, {
    id,
    body: {
      decision: 'approve',
      memberIds: pairs.map(([applicant]) => applicant.id),
      links: pairs.map(([applicant, member]) => ({
        applicantId: applicant.id,
        memberId: member.id,
      })),
    },
  });
const applicantsOf = async ({ id, admin }) => (await admin.call(api.listApplicants, { id })).items;
const stored = ({ id }) =>
  world.server
    .context()
    .db.selectFrom('memberships')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

test('someone plays under their name, then joins and has that history, and is not imported again', async () => {
  const club = await world.club(['Asha']);
  const [asha] = club.players;
  const bob = await addByName(club, 'Bob Hale', 'old@example.com');
  const match = await fixtureBetween(await startCompetition(club, [asha, bob]), asha, bob);
  await enter(asha, match, WIN);
  await world.passTime(2 * DAY_MS);

  const robert = await apply(club, await world.person('Robert Hale'));
  await Promise.all([link(club, [robert, bob]), link(club, [robert, bob])]);
  expect((await robert.call(api.getMatch, { id: match.id })).match).toMatchObject({
    status: 'confirmed',
    mySide: expect.any(String),
  });
  expect(await stored(bob)).toMatchObject({ name: 'Robert Hale', listedEmail: null });
  expect((await importList(club, 'Bob Hale,old@example.com')).added).toBe(0);
  expect(await stored(bob)).toMatchObject({ listedEmail: null });
});

test('Approvals suggests a match by email, else by name, else none', async () => {
  const club = await world.club();
  const people = await Promise.all(['Sam Lee', 'Zoë Müller', 'Kit Ray'].map(world.person));
  await importList(club, `Name,Email\nSam Lee,\nSamantha Lee,${people[0].email}\nzoe muller,`);
  for (const person of people) await apply(club, person);

  const suggested = (await applicantsOf(club)).map(({ name, suggestion }) => [name, suggestion]);
  expect(Object.fromEntries(suggested)).toMatchObject({
    'Sam Lee': { name: 'Samantha Lee', by: 'email' },
    'Zoë Müller': { name: 'zoe muller', by: 'name' },
    'Kit Ray': null,
  });
});

test("a club night's guest who joins keeps their matches, and becomes a member", async () => {
  const club = await world.club(['Asha']);
  const night = await startNight(club, club.players, { format: 'singles', guests: ['Gus Bell'] });
  const gus = await apply(club, await world.person('Gus Bell'));
  const [{ suggestion }] = await applicantsOf(club);

  await link(club, [gus, suggestion]);
  expect((await gus.call(api.getNight, { id: night.id })).round.matches[0].mySide).not.toBeNull();
});

test('a link that was missed or wrong is put right, and the account keeps its role', async () => {
  const club = await world.club(['Asha']);
  const {
    admin,
    players: [asha],
  } = club;
  const [oli, liv] = [await addByName(club, 'Oli Grant'), await addByName(club, 'Liv Grant')];
  await startCompetition(club, [asha, oli, liv]);
  const relink = ({ id }, to) =>
    admin.call(api.relinkMember, { id, body: { memberId: to?.id ?? null } });
  const fixtures = async () => (await admin.call(api.getHome, { id: club.id })).fixtures;

  await relink(admin, oli);
  await relink(oli, liv);
  expect(await stored(oli)).toMatchObject({ name: 'Oli Grant', userId: null, status: 'active' });
  expect(await stored(liv)).toMatchObject({ name: 'Olivia Grant', role: 'admin' });
  expect(await fixtures()).toHaveLength(2);
  await expect(relink(liv, asha)).rejects.toThrow(/has an account already/);
  await expect(relink(asha, oli)).rejects.toThrow(/under their own name/);

  await relink(liv, null);
  expect(await fixtures()).toEqual([]);
  const { items } = await admin.call(api.listMembers, { id: club.id });
  expect(items.map(({ name }) => name)).toEqual(['Asha', 'Liv Grant', 'Oli Grant', 'Olivia Grant']);
});

test("a place can't go to two people, nor be an account's or another club's", async () => {
  const club = await world.club(['Asha']);
  const sam = await addByName(club, 'Sam');
  const [one, two] = await Promise.all(
    ['Al', 'Bo'].map(async (name) => apply(club, await world.person(name))),
  );

  await expect(link(club, [one, sam], [two, sam])).rejects.toMatchObject({ code: 'conflict' });
  await expect(link(club, [one, club.players[0]])).rejects.toMatchObject({ code: 'conflict' });
  await expect(link(club, [one, await addByName(await world.club(), 'Sam')])).rejects.toMatchObject(
    { code: 'notFound' },
  );
  expect(await applicantsOf(club)).toHaveLength(2);
});

test('someone who comes back keeps their own history, and takes no other', async () => {
  const club = await world.club(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  await play(await startCompetition(club, club.players), asha, ben, WIN);
  await club.admin.call(api.removeMember, { id: ben.id });
  const namesake = await addByName(club, 'Ben');
  await apply(club, ben);

  expect(await applicantsOf(club)).toMatchObject([{ canLink: false, suggestion: null }]);
  await expect(link(club, [ben, namesake])).rejects.toThrow(/was a member before/);
});

test('an admin renames only those with no account, whose email goes when they are removed', async () => {
  const club = await world.club(['Asha']);
  const sam = await addByName(club, 'Sam');
  const edit = ({ id }, name, email = '') =>
    club.admin.call(api.editMember, { id, body: { name, email } });

  await expect(addByName(club, 'SAM')).rejects.toThrow(/has this name already/);
  await expect(edit(sam, 'Asha')).rejects.toThrow(/has this name already/);
  await expect(edit(sam, 'Sam', 'at home')).rejects.toThrow(/email/);
  await expect(edit(club.players[0], 'Ash')).rejects.toMatchObject({ code: 'conflict' });
  await edit(sam, 'Sam Lee', 'Sam@example.com');
  expect(await stored(sam)).toMatchObject({ name: 'Sam Lee', listedEmail: 'sam@example.com' });
  await club.admin.call(api.removeMember, { id: sam.id });
  expect(await stored(sam)).toMatchObject({ listedEmail: null });
});
