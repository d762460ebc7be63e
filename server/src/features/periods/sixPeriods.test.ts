import { api } from '@league/contract';
import { askToEnter, decideEntry, entrantsOf, seededRandom } from '@league/dev/actors/index.ts';
import { sitOut, startCompetition } from '@league/dev/actors/index.ts';
import { addDays } from '@league/rules';
import { lasting, passTimeUntil } from '@league/test/support/periods.ts';
import { playInNameOrder, subscribeForAYear } from '@league/test/support/periods.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const random = seededRandom(7);
const PERIODS = 6;
const nameOf = (strength) => `Player ${String(strength).padStart(2, '0')}`;

/** Those who will act have accounts: one sitter-out and two joiners for each period. */
async function clubOf80() {
  const club = await world.club(Array.from({ length: 3 * PERIODS }, (_, n) => nameOf(5 * n) + 'a'));
  await subscribeForAYear(world, club);
  const { db, now } = world.server.context();
  const member = { clubId: club.id, status: 'active', joinedAt: now };
  const others = await db
    .insertInto('memberships')
    .values(Array.from({ length: 80 - PERIODS }, (_, n) => ({ ...member, name: nameOf(n) })))
    .returning('id')
    .execute();
  const [sitters, joiners] = [club.players.slice(0, PERIODS), club.players.slice(PERIODS)];
  return { club, others, sitters, joiners };
}

async function finalTables({ admin }, { id, boxCount }) {
  const tables = [];
  for (let box = 1; box <= boxCount; box += 1) {
    const { rows } = await admin.call(api.getTable, { id, query: { box } });
    tables.push(rows.filter(({ withdrawn }) => !withdrawn).map(({ members }) => members[0].id));
  }
  return tables;
}

test('80 players go through six periods, with joiners and leavers, and no admin to close them', async () => {
  const { club, others, sitters, joiners } = await clubOf80();
  const { admin } = club;
  const [best, ...rest] = others;
  const [idler, ...leavers] = rest.filter((_, index) => index % 5 === 0);
  const seeded = [...rest, ...sitters]
    .map((player) => ({ ...player, luck: random() }))
    .sort((one, other) => one.luck - other.luck)
    .toSpliced(25, 0, best);
  let period = await startCompetition(club, seeded, lasting(world, 14));
  await admin.call(api.setPeriodRules, {
    id: period.id,
    body: { placesMoved: 2, rollsOver: true },
  });
  const inLeague = new Set(seeded.map(({ id }) => id));
  expect(period).toMatchObject({ entrantCount: 80, boxCount: 16 });

  for (const [index, sitter] of sitters.entries()) {
    const isPlayed = ({ sideA, sideB }) => {
      const ids = [sideA[0].id, sideB[0].id];
      return !ids.includes(idler.id) && (ids.includes(best.id) || random() < 0.75);
    };
    await playInNameOrder(club, period, isPlayed);
    await sitOut(sitter, period);
    for (const { id } of leavers.splice(0, index % 2 === 0 ? 1 : 3)) {
      await admin.call(api.removeMember, { id });
      inLeague.delete(id);
    }
    const newcomers = joiners.splice(0, 2);
    for (const newcomer of newcomers) {
      await askToEnter(newcomer, period);
      await decideEntry(club, newcomer, 'nextPeriod');
      inLeague.add(newcomer.id);
    }
    if (period.period === 2) inLeague.delete(idler.id);

    const tables = await finalTables(club, period);
    await passTimeUntil(world, addDays(period.endDate, 1), '14:00');
    const { nextPeriodId } = await admin.call(api.getCompetition, { id: period.id });
    period = await admin.call(api.getCompetition, { id: nextPeriodId });
    expect(period).toMatchObject({ status: 'live', period: index + 2 });

    const entrants = await entrantsOf(club, period);
    const boxOf = new Map(entrants.map(({ members, box }) => [members[0].id, box]));
    expect(new Set(boxOf.keys())).toEqual(inLeague.difference(new Set([sitter.id])));
    for (const box of Map.groupBy(entrants, (entrant) => entrant.box).values())
      expect(box.length).toBeOneOf([4, 5]);
    for (const { id } of newcomers) expect(boxOf.get(id)).toBe(period.boxCount);
    for (const [above, table] of tables.entries()) {
      const boxes = table.map((id) => boxOf.get(id)).filter(Boolean);
      expect(boxes).toEqual(boxes.toSorted((one, other) => one - other));
      expect(boxOf.get(table[0]) ?? 0).toBeLessThanOrEqual(Math.max(above, 1));
      expect(boxes.at(-1)).toBeLessThanOrEqual(above + 2);
    }
  }

  const { items } = await admin.call(api.listPastPeriods, { id: period.id });
  expect(items.map((past) => past.period)).toEqual([6, 5, 4, 3, 2, 1]);
  expect(items[0].champions, 'the best player, who began in box 6').toMatchObject([[best]]);
});
