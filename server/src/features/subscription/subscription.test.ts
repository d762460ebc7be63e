import { api } from '@league/contract';
import {
  apply,
  challenge,
  enter,
  fixtureBetween,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { daysBetween, DAY_MS, HOUR_MS, later } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';
import { inTransaction } from '../../context.ts';
import { lockClub } from '../clubs/queries.ts';
import { setSubscription } from './commands.ts';

const world = await worldForFile();
const INACTIVE = 'Club subscription inactive';

test('a new club takes no writes until its trial starts', async () => {
  const founder = await world.person('Olivia');
  const { club } = await founder.call(api.createClub, {
    body: { name: 'New Club', sports: ['padel'] },
  });
  expect(club.subscriptionStatus).toBe('none');
  await expect(founder.call(api.createInvite, { id: club.id, body: {} })).rejects.toThrow(INACTIVE);
  expect((await founder.call(api.startTrial, { id: club.id })).subscriptionStatus).toBe('trialing');
});

test('when its one trial runs out, a club is read-only with no job having run', async () => {
  const club = await world.club(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, club.players);
  world.clock.advance(30 * DAY_MS);

  await expect(
    enter(asha, await fixtureBetween(league, asha, ben), '11-1 11-1 11-1'),
  ).rejects.toThrow(INACTIVE);
  await expect(apply(club, await world.person('Late'))).rejects.toThrow(INACTIVE);
  await expect(club.admin.call(api.startTrial, { id: club.id })).rejects.toThrow(
    'has had its free trial',
  );
  expect((await asha.call(api.getTable, { id: league.id })).rows).toHaveLength(2);
});

test("the 48 hours and a challenge's days pause while the club is inactive", async () => {
  world.clock.set(new Date('2027-06-01T12:00:00Z'));
  const club = await world.club(['Asha', 'Ben']);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, club.players);
  world.clock.advance(29 * DAY_MS);
  const { id } = await enter(asha, await fixtureBetween(league, asha, ben), '11-1 11-1 11-1');
  const status = async () => (await asha.call(api.getMatch, { id })).match.status;
  const sent = await challenge(
    await startCompetition(club, club.players, { type: 'ladder', startDate: '2027-06-01' }),
    ben,
    asha,
  );

  await world.passTime(10 * DAY_MS);
  await inTransaction(world.server.context(), async (ctx) =>
    setSubscription(ctx, await lockClub(ctx, club.id), {
      subscriptionStatus: 'active',
      subscriptionUntil: later(ctx.now, 30 * DAY_MS),
    }),
  );
  const { dueOn } = (await asha.call(api.getMatch, { id: sent.id })).match;
  expect(daysBetween(sent.dueOn, dueOn)).toBe(9);
  await world.passTime(23 * HOUR_MS);
  expect(await status()).toBe('awaitingConfirmation');
  await world.passTime(2 * HOUR_MS);
  expect(await status()).toBe('confirmed');
});
