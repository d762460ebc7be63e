import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { challenge, confirm, enter, fixturesOf } from '@league/dev/actors/index.ts';
import { rungOf, rungsOf, startCompetition } from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed']);
const { admin } = club;
const [al, bo, cy, di, ed] = club.players;
const WIN = '11-5 11-5 11-5';

let ladder;
beforeEach(async () => {
  ladder = await startCompetition(club, club.players, { type: 'ladder' });
});

const withdraw = (player, { id }) => player.call(api.withdrawChallenge, { id });
const send = (player, opponentId) =>
  player.call(api.sendChallenge, { id: ladder.id, body: { opponentId } });
const isOffered = async (player) =>
  (await player.call(api.getHome, { id: club.id })).ladders.some(
    ({ competition }) => competition.id === ladder.id,
  );

test('a ladder starts with no fixtures, and a challenge reaches up to three rungs above', async () => {
  expect(await fixturesOf(ed, ladder)).toEqual([]);
  await expect(challenge(ladder, ed, al)).rejects.toThrow('up to 3 rungs above');
  await expect(challenge(ladder, di, ed)).rejects.toThrow('up to 3 rungs above');
  await expect(challenge(ladder, ed, ed)).rejects.toThrow('up to 3 rungs above');
  const match = await challenge(ladder, ed, bo);
  expect(match).toMatchObject({ isChallenge: true, mySide: 'A', sideB: [{ name: 'Bo' }] });
  expect(await fixturesOf(ed, ladder)).toEqual([match]);
});

test('a player has one open challenge, sent or received, and those in reach say why not', async () => {
  await challenge(ladder, di, bo);
  await expect(challenge(ladder, di, cy)).rejects.toThrow('Finish your open challenge first');
  await expect(challenge(ladder, bo, al)).rejects.toThrow('Finish your open challenge first');
  const { foothold } = await ed.call(api.listRungs, { id: ladder.id });
  expect(foothold.inReach.map(({ rung, whyNot }) => [rung, whyNot])).toEqual([
    [2, 'Already in a challenge'],
    [3, null],
    [4, 'Already in a challenge'],
  ]);
  expect(await Promise.all(club.players.map(isOffered))).toEqual([false, false, true, false, true]);
  const another = await startCompetition(club, club.players, { type: 'ladder' });
  expect((await challenge(another, di, bo)).competition.id).toBe(another.id);
});

test('when rungs 3 and 4 challenge rung 2 at the same instant, one is told why not', async () => {
  const tries = await Promise.allSettled([cy, di].map((each) => challenge(ladder, each, bo)));
  expect(tries.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: "You can't challenge Bo. Already in a challenge" } },
  ]);
  expect(await fixturesOf(bo, ladder)).toHaveLength(1);
});

test('the database itself refuses an entrant a second open challenge', async () => {
  await challenge(ladder, bo, al);
  await challenge(ladder, di, cy);
  const second = world.server
    .context()
    .db.updateTable('openChallenges')
    .set({ entrantId: (await rungOf(ladder, al)).id })
    .where('entrantId', '=', (await rungOf(ladder, cy)).id);
  await expect(second.execute()).rejects.toThrow('open_challenges_pkey');
});

test('a challenge sent twice makes one match and one notification', async () => {
  const [one, other] = await Promise.all([challenge(ladder, di, bo), challenge(ladder, di, bo)]);
  await world.finishJobs();
  expect(other.id).toBe(one.id);
  expect(world.notifier.sent.filter(({ data }) => data.id === one.id)).toMatchObject([
    { title: "You've been challenged", data: { type: 'challenge' } },
  ]);
});

test('a challenge stays open through entry and dispute, and a void closes it for good', async () => {
  const match = await enter(di, await challenge(ladder, di, bo), WIN);
  expect(await isOffered(di)).toBe(false);
  await expect(withdraw(di, match)).rejects.toThrow('already has a result');
  await bo.call(api.disputeResult, { id: match.id, body: { reason: 'Not played' } });
  expect(await isOffered(di)).toBe(false);
  await admin.call(api.voidResult, { id: match.id });
  expect(await isOffered(di)).toBe(true);
  await expect(enter(di, match, WIN)).rejects.toThrow('This challenge is closed');
});

test('the challenger or an admin can withdraw it, and both sides are then free', async () => {
  const match = await challenge(ladder, di, bo);
  for (const player of [bo, cy])
    await expect(withdraw(player, match)).rejects.toMatchObject({ code: 'forbidden' });
  await Promise.all([withdraw(di, match), withdraw(di, match)]);
  expect((await di.call(api.getMatch, match)).events).toMatchObject([{ kind: 'withdrawn' }]);
  await withdraw(admin, await challenge(ladder, di, bo));
  expect(await fixturesOf(di, ladder)).toEqual([]);
});

test("an admin who is challenged can't withdraw it", async () => {
  const own = await startCompetition(club, [admin, al], { type: 'ladder' });
  await expect(withdraw(admin, await challenge(own, al, admin))).rejects.toThrow('challenger');
});

test('either of a fixed pair acts for it, and the pair has one challenge', async () => {
  const pairs = [
    [al, bo],
    [cy, di],
    [ed, admin],
  ];
  const doubles = await startCompetition(club, pairs, { type: 'ladder', format: 'doublesFixed' });
  const match = await challenge(doubles, ed, al);
  await expect(challenge(doubles, admin, cy)).rejects.toThrow('Finish your open challenge first');
  await confirm(bo, await enter(admin, match, WIN));
  expect(await rungOf(doubles, ed)).toMatchObject({ rung: 1, played: 1, points: 5 });
});

test("another club's entrant gets the same answer as an unknown id", async () => {
  const rivals = await world.club(['Yan', 'Zed']);
  const theirs = await startCompetition(rivals, rivals.players, { type: 'ladder' });
  const { id } = await rungOf(theirs, rivals.players[0]);
  const unknown = await send(di, randomUUID()).catch((refusal) => refusal);
  await expect(send(di, id)).rejects.toEqual(unknown);
  await expect(di.call(api.getRung, { id })).rejects.toMatchObject({ code: 'notFound' });
});

test('challenges are for those on a ladder, between its start and its end', async () => {
  const { id } = await rungOf(ladder, al);
  await expect(send(admin, id)).rejects.toThrow("You don't have a rung");
  await challenge(ladder, di, cy);
  await admin.call(api.setCompetitionStatus, { id: ladder.id, body: { status: 'finished' } });
  await expect(send(bo, id)).rejects.toThrow('has finished');
  expect((await rungsOf(di, ladder)).filter(({ challengeId }) => challengeId)).toEqual([]);

  const during = async (startDate, endDate) =>
    challenge(
      await startCompetition(club, [al, bo], { type: 'ladder', startDate, endDate }),
      bo,
      al,
    );
  await expect(during('2099-01-01', null)).rejects.toThrow("hasn't opened yet");
  await expect(during('2020-01-01', '2020-02-01')).rejects.toThrow('has ended');
});
