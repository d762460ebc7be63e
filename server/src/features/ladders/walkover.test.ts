import { api, competitionSettings } from '@league/contract';
import { challenge, confirm, enter, rungOf, startCompetition } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, expect, test } from 'vitest';

const world = await worldForFile();
const UNANSWERED = { outcome: 'walkover', concededBy: 'B' } as const;

let admin, al, bo, ladder, match;
beforeEach(async () => {
  world.clock.set(new Date('2027-06-01T12:00:00Z'));
  const club = await world.club(['Al', 'Bo']);
  [admin, al, bo] = [club.admin, ...club.players];
  ladder = await startCompetition(club, [al, bo], { type: 'ladder', startDate: '2027-06-01' });
  match = await challenge(ladder, bo, al);
});

const seenBy = async (player) => (await player.call(api.getMatch, { id: match.id })).match;

test("after 14 days unplayed in the club's time zone, the challenger may claim a walkover", async () => {
  expect(match.dueOn).toBe('2027-06-15');
  world.clock.set(new Date('2027-06-15T22:59:00Z'));
  expect((await seenBy(bo)).challenge.canClaimWalkover).toBe(false);
  await expect(enter(bo, match, '', UNANSWERED)).rejects.toThrow('claim a walkover tomorrow');

  world.clock.set(new Date('2027-06-15T23:00:00Z'));
  expect((await seenBy(bo)).challenge.canClaimWalkover).toBe(true);
  expect((await seenBy(al)).challenge.canClaimWalkover).toBe(false);
  await confirm(al, await enter(bo, match, '', UNANSWERED));
  expect(await rungOf(ladder, bo)).toMatchObject({ rung: 1, points: 3 });
});

test("a challenge can't be dated before its ladder opened", async () => {
  const entry = enter(bo, match, '11-1 11-1 11-1', { playedOn: '2027-05-31' });
  await expect(entry).rejects.toThrow('before the ladder opened');
});

test('the challenged side may concede at any time', async () => {
  await enter(al, match, '', UNANSWERED);
  expect((await enter(bo, match, '', UNANSWERED)).status).toBe('confirmed');
});

test("the ladder's end shortens the time to play, but not the wait for a walkover", async () => {
  const settings = competitionSettings.cast(ladder, { stripUnknown: true });
  const body = { ...settings, endDate: '2027-06-05' };
  await admin.call(api.editCompetition, { id: ladder.id, body });
  expect(await seenBy(bo)).toMatchObject({
    dueOn: '2027-06-05',
    challenge: { walkoverFrom: '2027-06-16' },
  });
});
