import { api, describeAway } from '@league/contract';
import { challenge, rungOf, startCompetition } from '@league/dev/actors/index.ts';
import { addDays } from '@league/rules';
import { lasting, passTimeUntil } from '@league/test/support/periods.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di']);
const [al, bo, cy, di] = club.players;
const inDays = (days) => lasting(world, days + 1).endDate;
const setAway = (player, until) => player.call(api.setAway, { id: club.id, body: { until } });

test('nobody can challenge a player until their last day away is over', async () => {
  const ladder = await startCompetition(club, [al, bo], { type: 'ladder' });
  const until = inDays(2);
  await setAway(al, until);
  await passTimeUntil(world, until, '21:00');
  await expect(challenge(ladder, bo, al)).rejects.toThrow(describeAway(until));
  await passTimeUntil(world, addDays(until, 1), '00:30');
  expect(await al.call(api.getAway, { id: club.id })).toEqual({ until: null });
  expect(await challenge(ladder, bo, al)).toMatchObject({ isChallenge: true });
});

test("a pair is away if either is, and can't challenge from behind the shield", async () => {
  const pairs = [
    [al, bo],
    [cy, di],
  ];
  const ladder = await startCompetition(club, pairs, { type: 'ladder', format: 'doublesFixed' });
  await setAway(di, inDays(5));
  expect(await rungOf(ladder, cy)).toMatchObject({ awayUntil: inDays(5) });
  await expect(challenge(ladder, cy, al)).rejects.toThrow('Not while you are marked as away');
  await setAway(di, null);
  expect(await challenge(ladder, cy, al)).toMatchObject({ isChallenge: true });
});

test.each([-1, 91])('a last day that is %i days off is refused', async (days) => {
  await expect(setAway(al, inDays(days))).rejects.toHaveProperty('fields.until');
});
