import { api } from '@league/contract';
import { challenge, rungsOf, startCompetition } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();

/** Al and Bo are at the foot, below 68 members who have no account. */
async function ladderOf70() {
  const club = await world.club(['Al', 'Bo']);
  const { db, now } = world.server.context();
  const member = { clubId: club.id, name: 'Guest', status: 'active', joinedAt: now } as const;
  const above = await db
    .insertInto('memberships')
    .values(Array(68).fill(member))
    .returning('id')
    .execute();
  const ladder = await startCompetition(club, [...above, ...club.players], { type: 'ladder' });
  const [al, bo] = club.players;
  return { admin: club.admin, al, bo, ladder };
}

test('a long ladder comes in pages, and the first has your rung and those in reach', async () => {
  const { bo, ladder } = await ladderOf70();
  const { items, foothold } = await bo.call(api.listRungs, { id: ladder.id });
  expect(items).toHaveLength(30);
  expect([...foothold.inReach, foothold.mine].map(({ rung }) => rung)).toEqual([67, 68, 69, 70]);
  expect((await rungsOf(bo, ladder)).map(({ rung }) => rung)).toEqual(
    Array.from({ length: 70 }, (_, index) => index + 1),
  );
});

test('removing a member from the club closes their gap and frees their opponent', async () => {
  const { admin, al, bo, ladder } = await ladderOf70();
  await challenge(ladder, bo, al);
  await admin.call(api.removeMember, { id: al.id });
  expect((await rungsOf(bo, ladder)).at(-1)).toMatchObject({
    rung: 69,
    members: [{ name: 'Bo' }],
    challengeId: null,
  });
});

test("a long ladder's table stops at its top", async () => {
  const { bo, ladder } = await ladderOf70();
  const { rows } = await bo.call(api.getTable, { id: ladder.id });
  expect(rows.map(({ rank }) => rank)).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));
});
