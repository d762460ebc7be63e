import { api } from '@league/contract';
import { enter, fixtureBetween, startCompetition } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();

test("a stream tells of its own club's committed changes, with no content, until sign-out", async () => {
  const [club, other] = await Promise.all([world.club(['Asha', 'Ben']), world.club()]);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, club.players);
  const match = await fixtureBetween(league, asha, ben);

  const stream = await ben.call(api.followClub, { id: club.id });
  await other.admin.call(api.createInvite, { id: other.id, body: {} });
  await expect(enter(asha, match, '11-10')).rejects.toThrow('Game 1');
  await enter(asha, match, '11-1 11-1 11-1');
  await ben.call(api.signOut, {});

  expect(stream.headers.get('X-Accel-Buffering')).toBe('no');
  expect((await stream.text()).match(/^data: .*/gm)).toEqual([
    `data: {"topic":"competitions","competitionId":"${league.id}"}`,
  ]);
});
