import { api, LIMITS } from '@league/contract';
import {
  confirm,
  enter,
  entryFor,
  fixtureBetween,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { HOUR_MS } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { beforeEach, describe, expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Asha', 'Ben', 'Cara']);
const { admin } = club;
const [asha, ben, cara] = club.players;
const WIN_3_0 = '11-5 11-5 11-5';
const LOSS_0_3 = '5-11 5-11 5-11';
const WIN_3_2 = '11-5 11-5 5-11 5-11 11-5';

let league, match;
beforeEach(async () => {
  league = await startCompetition(club, [asha, ben, cara, admin]);
  match = await fixtureBetween(league, asha, ben);
});

const current = () => asha.call(api.getMatch, { id: match.id });
const dispute = (player) =>
  player.call(api.disputeResult, { id: match.id, body: { reason: 'Wrong score' } });
const correct = (winner, score) =>
  admin.call(api.correctResult, { id: match.id, body: entryFor(winner, match, score) });

async function points() {
  const { rows } = await asha.call(api.getTable, { id: league.id });
  return Object.fromEntries(
    rows.filter((row) => row.played).map((row) => [row.members[0].name, row.points]),
  );
}

describe('entering', () => {
  test('a result counts only once the other side confirms it', async () => {
    await enter(asha, match, WIN_3_2);
    expect(await points()).toEqual({});
    await expect(confirm(asha, match)).rejects.toMatchObject({ code: 'forbidden' });
    await expect(confirm(cara, match)).rejects.toMatchObject({ code: 'forbidden' });
    await confirm(ben, match);
    expect(await points()).toEqual({ Asha: 5, Ben: 3 });
  });

  test('an illegal score is refused, citing the game', async () => {
    await expect(enter(asha, match, '11-10')).rejects.toMatchObject({
      fields: { games: 'Game 1: a game must be won by two' },
    });
    expect((await current()).match.status).toBe('scheduled');
  });

  test('a member who did not play cannot enter it', async () => {
    await expect(enter(cara, match, WIN_3_0)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("an admin's entry is confirmed at once, unless they played", async () => {
    expect((await enter(admin, match, WIN_3_0)).status).toBe('confirmed');
    const own = await enter(admin, await fixtureBetween(league, admin, ben), WIN_3_0);
    expect(own).toMatchObject({ status: 'awaitingConfirmation', can: { confirm: false } });
  });

  test('the same entry sent twice at once makes one result and one notification', async () => {
    const input = { id: match.id, body: entryFor(asha, match, WIN_3_0) };
    await Promise.all([asha.call(api.enterResult, input), asha.call(api.enterResult, input)]);
    await world.finishJobs();
    expect((await current()).events).toMatchObject([{ kind: 'entered', actorName: 'Asha' }]);
    expect(world.notifier.sent.filter(({ data }) => data.id === match.id)).toMatchObject([
      { body: 'Asha says you lost 3–0 in Winter Boxes.' },
    ]);
  });

  test('a long history of edits comes a page at a time, latest first', async () => {
    for (let entry = 0; entry < LIMITS.pageSize; entry += 1)
      await enter(asha, match, entry % 2 ? WIN_3_0 : WIN_3_2);
    await confirm(ben, match);

    const { events } = await current();
    expect(events.at(-1).kind).toBe('confirmed');
    const latest = await asha.call(api.listMatchEvents, { id: match.id });
    expect(latest.items).toEqual(events.toReversed());
    const earlier = { id: match.id, query: { cursor: latest.next } };
    expect(await asha.call(api.listMatchEvents, earlier)).toMatchObject({
      items: [{ kind: 'entered' }],
      next: null,
    });
  });

  test('both sides sending the same score confirms it', async () => {
    await Promise.all([enter(asha, match, WIN_3_0), enter(ben, match, LOSS_0_3)]);
    expect(await points()).toEqual({ Asha: 5, Ben: 1 });
  });

  test('both sides sending different scores makes a dispute that shows both', async () => {
    await Promise.all([enter(asha, match, WIN_3_0), enter(ben, match, WIN_3_2)]);
    const { status, result, counterResult } = (await current()).match;
    expect(status).toBe('disputed');
    expect([result.games.length, counterResult.games.length].sort()).toEqual([3, 5]);
  });

  test('a late entry never changes a confirmed result', async () => {
    await confirm(admin, await enter(ben, match, WIN_3_2));
    await expect(enter(asha, match, WIN_3_0)).rejects.toThrow('already has a confirmed result');
    await expect(enter(admin, match, WIN_3_0)).rejects.toThrow('already has a confirmed result');
    expect(await points()).toEqual({ Ben: 5, Asha: 3 });
  });
});

describe('confirming', () => {
  test('a score that was edited after the opponent read it is not confirmed', async () => {
    const { entryId } = (await enter(asha, match, LOSS_0_3)).result;
    await enter(asha, match, WIN_3_0);
    await expect(ben.call(api.confirmResult, { id: match.id, body: { entryId } })).rejects.toThrow(
      'just been changed',
    );
  });

  test('results confirmed at the same moment all reach the table', async () => {
    const others = [ben, cara, admin];
    const entered = await Promise.all(
      others.map(async (other) =>
        enter(other, await fixtureBetween(league, other, asha), LOSS_0_3),
      ),
    );
    await Promise.all(entered.map((each) => confirm(asha, each)));
    expect((await points()).Asha).toBe(15);
  });

  test('the sweep confirms after 48 hours, which an edit restarts', async () => {
    await enter(asha, match, WIN_3_0);
    await world.passTime(47 * HOUR_MS);
    await enter(asha, match, WIN_3_2);
    await world.passTime(47 * HOUR_MS);
    expect(await points()).toEqual({});
    await world.passTime(HOUR_MS);
    expect(await points()).toEqual({ Asha: 5, Ben: 3 });
    expect((await current()).events.at(-1)).toMatchObject({ kind: 'confirmed', actorName: null });
  });
});

describe('a dispute', () => {
  beforeEach(async () => {
    await enter(asha, match, WIN_3_0);
    await dispute(ben);
  });

  test('stops the 48 hours', async () => {
    await world.passTime(49 * HOUR_MS);
    expect((await current()).match.status).toBe('disputed');
  });

  test('shows its reason only to the players and the admins', async () => {
    expect((await current()).match.disputeReason).toBe('Wrong score');
    expect((await cara.call(api.getMatch, { id: match.id })).match.disputeReason).toBeNull();
  });

  test("is settled by an admin's edit, and the match shows who did what", async () => {
    await correct(ben, WIN_3_2);
    expect(await points()).toEqual({ Ben: 5, Asha: 3 });
    expect((await current()).events.map(({ actorName, kind }) => `${actorName} ${kind}`)).toEqual([
      'Asha entered',
      'Ben disputed',
      'Olivia Grant corrected',
    ]);
  });
});

test('a voided result leaves the table, and the fixture can be played again', async () => {
  await confirm(ben, await enter(asha, match, WIN_3_0));
  await admin.call(api.voidResult, { id: match.id });
  expect(await points()).toEqual({});
  await confirm(asha, await enter(ben, match, WIN_3_0));
  expect(await points()).toEqual({ Ben: 5, Asha: 1 });
});
