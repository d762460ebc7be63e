import { api } from '@league/contract';
import { fixturesOf, pointsIn, rungsOf, startCompetition } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inTransaction } from '../../context.ts';
import { lockCompetition } from '../competitions/lock.ts';
import { goLive } from '../fixtures/commands.ts';

const world = await worldForFile();

async function untilARequestWaitsForALock() {
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event in ('transactionid', 'tuple')`;
  const count = async () => (await waiting.execute(world.server.context().db)).rows.length;
  await expect.poll(count, { timeout: 20_000 }).toBeGreaterThan(0);
}

test('someone who left while a competition was finished is not in it when it reopens', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara']);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, club.players);
  const ladder = await startCompetition(club, club.players, { type: 'ladder' });
  const setBoth = async (status) => {
    for (const { id } of [league, ladder])
      await club.admin.call(api.setCompetitionStatus, { id, body: { status } });
  };

  await setBoth('finished');
  await club.admin.call(api.removeMember, { id: asha.id });
  await setBoth('live');

  expect(await fixturesOf(ben, league)).toHaveLength(1);
  expect((await rungsOf(ben, ladder)).map(({ members }) => members[0].name)).toEqual([
    'Ben',
    'Cara',
  ]);
});

test('a newcomer can be removed just as their first period starts', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara']);
  const [asha, ben, cara] = club.players;
  const { admin } = club;
  const { id } = await startCompetition(club, [asha, ben]);
  await cara.call(api.askToEnter, { id, body: {} });
  const { items } = await admin.call(api.listEntryRequests, { id: club.id });
  const body = { requestId: items[0].id, decision: 'nextPeriod' };
  await admin.call(api.decideEntryRequest, { id: club.id, body });
  const next = await admin.call(api.closePeriod, { id });

  const { removal } = await inTransaction(world.server.context(), async (ctx) => {
    const draft = await lockCompetition(ctx, club.id, next.id);
    const removal = admin.call(api.removeMember, { id: cara.id });
    await untilARequestWaitsForALock();
    await goLive(ctx, draft);
    return { removal };
  });
  await removal;

  expect(await pointsIn(asha, next)).toBe('Asha 0, Ben 0');
});

test('an account can be deleted while a job is writing about its owner', async () => {
  const club = await world.club(['Asha']);
  const [asha] = club.players;

  const { deletion } = await inTransaction(world.server.context(), async ({ db }) => {
    await sql`select from memberships where id = ${asha.id} for no key update`.execute(db);
    const deletion = asha.call(api.deleteAccount, {});
    await untilARequestWaitsForALock();
    await db.insertInto('calendarFeeds').values({ userId: asha.userId, token: 'x' }).execute();
    return { deletion };
  });
  await deletion;

  await expect(asha.call(api.getAccount, {})).rejects.toMatchObject({ code: 'signedOut' });
});
