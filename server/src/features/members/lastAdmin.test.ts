import { api } from '@league/contract';
import { apply, play, startCompetition } from '@league/dev/actors/index.ts';
import { DAY_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();

const setRole = (actor, { id }, role) => actor.call(api.setRole, { id, body: { role } });
const clubsOf = async (actor) => (await actor.call(api.getAccount, {})).memberships;

const WAYS_OUT = {
  leave: (actor, _other, { id }) => actor.call(api.leaveClub, { id, body: {} }),
  'delete their accounts': (actor) => actor.call(api.deleteAccount, {}),
  'step down': (actor) => setRole(actor, actor, 'member'),
  'demote each other': (actor, other) => setRole(actor, other, 'member'),
  'remove each other': (actor, { id }) => actor.call(api.removeMember, { id }),
};

test('the last admin has no way out while the club has other members', async () => {
  const club = await world.club(['Asha']);
  for (const act of Object.values(WAYS_OUT))
    await expect(act(club.admin, club.admin, club)).rejects.toThrow('Appoint another admin first');
  await expect(club.admin.call(api.closeClub, { id: club.id })).rejects.toThrow('other members');
  expect(await clubsOf(club.admin)).toMatchObject([{ role: 'admin', departure: 'handOver' }]);
});

test.each(Object.entries(WAYS_OUT))('when two admins %s at once, one stays', async (_way, act) => {
  const club = await world.club(['Asha', 'Ben']);
  const [asha] = club.players;
  await setRole(club.admin, asha, 'admin');

  const outcomes = await Promise.allSettled([
    act(club.admin, asha, club),
    act(asha, club.admin, club),
  ]);

  const refusals = outcomes.filter(({ status }) => status === 'rejected');
  expect(refusals).toHaveLength(1);
  expect(['conflict', 'forbidden', 'notFound']).toContain(refusals[0].reason.code);
  const admins = await world.server
    .context()
    .db.selectFrom('memberships')
    .select('status')
    .where('clubId', '=', club.id)
    .where('role', '=', 'admin')
    .execute();
  expect(admins).toEqual([{ status: 'active' }]);
});

test('someone alone in a club closes it, with its results and its applicants', async () => {
  const club = await world.club(['Asha']);
  const {
    id,
    admin,
    players: [asha],
  } = club;
  const league = await startCompetition(club, [admin, asha]);
  await play(league, admin, asha, '11-1 11-1 11-1');
  const applicant = await apply(club, await world.person('Ben'));
  await asha.call(api.leaveClub, { id, body: {} });

  await expect(admin.call(api.leaveClub, { id, body: {} })).rejects.toThrow('Close the club');
  await admin.call(api.closeClub, { id });

  expect([await clubsOf(admin), await clubsOf(applicant)]).toEqual([[], []]);
  await expect(apply(club, asha)).rejects.toThrow('Invalid or expired code');
});

test('an expired club can still be left, handed over and closed', async () => {
  const { id, admin, players } = await world.club(['Asha', 'Ben', 'Cara']);
  const [asha, ben, cara] = players;
  await world.passTime(31 * DAY_MS);
  await expect(setRole(admin, asha, 'admin')).rejects.toThrow('Club subscription inactive');

  await ben.call(api.leaveClub, { id, body: {} });
  await cara.call(api.deleteAccount, {});
  await expect(
    asha.call(api.leaveClub, { id, body: { successorId: asha.id } }),
  ).rejects.toMatchObject({ code: 'forbidden' });
  await admin.call(api.leaveClub, { id, body: { successorId: asha.id } });
  expect(await clubsOf(asha)).toMatchObject([{ role: 'admin', departure: 'close' }]);
  await asha.call(api.closeClub, { id });

  expect(await Promise.all([admin, asha, ben].map(clubsOf))).toEqual([[], [], []]);
});
