import { enter, fixtureBetween, startCompetition } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();

test("a deadline is the end of that day in the club's time zone, and the day played counts", async () => {
  world.clock.set(new Date('2027-03-20T12:00:00Z'));
  const club = await world.club(['Asha', 'Ben', 'Cara']);
  const [asha, ben, cara] = club.players;
  const league = await startCompetition(club, club.players, {
    startDate: '2027-03-01',
    endDate: '2027-03-28',
  });
  const beat = async (opponent, more) =>
    enter(asha, await fixtureBetween(league, asha, opponent), '11-1 11-1 11-1', more);

  await expect(beat(ben, { playedOn: '2027-03-25' })).rejects.toThrow('in the future');
  world.clock.set(new Date('2027-03-28T22:59:00Z'));
  expect((await beat(ben)).result.playedOn).toBe('2027-03-28');
  world.clock.set(new Date('2027-03-28T23:00:00Z'));
  await expect(beat(cara)).rejects.toThrow('after the competition ended');
  expect((await beat(cara, { playedOn: '2027-03-28' })).status).toBe('awaitingConfirmation');
});
