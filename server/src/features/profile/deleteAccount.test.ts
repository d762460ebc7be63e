import { api } from '@league/contract';
import {
  addMatchPhoto,
  addProfilePhoto,
  addSponsor,
  admit,
  apply,
  approvePhoto,
  foundClub,
  play,
  signIn,
  signUp,
  startCompetition,
  takeCode,
} from '@league/dev/actors/index.ts';
import { filesOf } from '@league/test/support/pictures.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

const world = await worldForFile();
const { db } = world.server.context();

/** Reads every table, so that one added later is covered too. */
async function tablesMentioning(...texts) {
  const { rows } = await sql`
    select tablename, query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text as content
    from pg_tables where schemaname = 'public' order by tablename
  `.execute(db);
  return rows
    .filter(({ content }) => texts.some((text) => content.includes(text)))
    .map(({ tablename }) => tablename);
}

test('a deleted account leaves "Former member" in its results, and nothing of the person', async () => {
  const [club, left, awaited] = await Promise.all([
    world.club(['Xenia Quill', 'Ben']),
    world.club(),
    world.club(),
  ]);
  const [xenia, ben] = club.players;
  const league = await startCompetition(club, club.players);
  const { id } = await play(league, xenia, ben, '11-1 11-1 11-1');
  await approvePhoto(club, await addProfilePhoto(club, xenia));
  await addMatchPhoto({ id }, xenia);
  await addMatchPhoto({ id }, ben);
  await addProfilePhoto(left, await admit(left, xenia));
  await xenia.call(api.leaveClub, { id: left.id, body: {} });
  await apply(awaited, xenia);
  await xenia.call(api.requestCode, { body: { email: xenia.email, purpose: 'signIn' } });
  await takeCode(world, xenia.email);
  const tablet = await signIn(world, xenia.email);
  const traces = ['Xenia', 'xenia', xenia.userId];
  expect(await tablesMentioning(...traces)).toEqual(
    expect.arrayContaining(['emailed_codes', 'memberships', 'sessions', 'users']),
  );

  await xenia.call(api.deleteAccount, {});

  expect(await tablesMentioning(...traces)).toEqual([]);
  expect(await filesOf(world, club)).toHaveLength(1);
  expect(await filesOf(world, left)).toEqual([]);
  await expect(tablet.call(api.getAccount, {})).rejects.toMatchObject({ code: 'signedOut' });
  expect((await ben.call(api.getMatch, { id })).events[0].actorName).toBe('Former member');
  expect((await ben.call(api.getTable, { id: league.id })).rows).toContainEqual(
    expect.objectContaining({
      members: [{ id: xenia.id, name: 'Former member', photoUrl: null, hasAccount: false }],
      points: 5,
    }),
  );
  expect((await ben.call(api.getPlayer, { id: xenia.id })).standing).toBe('deleted');
  expect((await awaited.admin.call(api.listApplicants, { id: awaited.id })).items).toEqual([]);
});

test('the same email can start again, as someone new', async () => {
  const club = await world.club(['Asha']);
  const [asha] = club.players;
  await asha.call(api.deleteAccount, {});

  await expect(signIn(world, asha.email)).rejects.toThrow('Wrong email or password');
  expect((await admit(club, await signUp(world, 'Asha', asha.email))).id).not.toBe(asha.id);
});

test('it closes a club that the person is alone in, unless another club still needs them', async () => {
  const club = await world.club(['Asha']);
  const {
    admin,
    players: [asha],
  } = club;
  const own = await foundClub(admin, { name: 'Solo Club' });
  await addSponsor(own, { name: 'Hill Farm' });

  await expect(admin.call(api.deleteAccount, {})).rejects.toThrow(
    'only admin of Riverside Rackets',
  );
  expect((await admin.call(api.getAccount, {})).memberships).toHaveLength(2);
  expect(await filesOf(world, own)).toHaveLength(1);

  await admin.call(api.setRole, { id: asha.id, body: { role: 'admin' } });
  await admin.call(api.deleteAccount, {});
  expect(await tablesMentioning(own.id)).toEqual([]);
  expect(await filesOf(world, own)).toEqual([]);
  expect((await asha.call(api.getAccount, {})).memberships).toHaveLength(1);
});
