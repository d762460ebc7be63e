import { api } from '@league/contract';
import { enter, sitOut } from '@league/dev/actors/index.ts';
import { addDays } from '@league/rules';
import { lasting, passTimeUntil } from '@league/test/support/periods.ts';
import { smallBox } from '@league/test/support/smallBox.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const body = { placesMoved: 2, rollsOver: true };

async function leagueOf(days, rollsOver = true) {
  const box = await smallBox(world, lasting(world, days));
  const { id, endDate } = box.competition;
  await box.admin.call(api.setPeriodRules, { id, body: { ...body, rollsOver } });
  async function nextPeriodAt(daysAfterEnd, time) {
    await passTimeUntil(world, addDays(endDate, daysAfterEnd), time);
    const { nextPeriodId } = await box.admin.call(api.getCompetition, { id });
    return nextPeriodId && box.admin.call(api.getCompetition, { id: nextPeriodId });
  }
  return { ...box, endDate, nextPeriodAt };
}

test('a league rolls over on the afternoon after its last day', async () => {
  const { nextPeriodAt, endDate } = await leagueOf(4);
  expect(await nextPeriodAt(0, '14:00')).toBeNull();
  expect(await nextPeriodAt(1, '09:00')).toBeNull();
  expect(await nextPeriodAt(1, '14:00')).toMatchObject({
    status: 'live',
    rollsOver: true,
    startDate: addDays(endDate, 1),
    endDate: addDays(endDate, 4),
  });
});

test('it waits for a result to have its 48 hours, and then for daytime', async () => {
  const { nextPeriodAt, asha, match } = await leagueOf(8);
  await nextPeriodAt(0, '21:00');
  await enter(asha, match, '11-1 11-1 11-1');
  expect(await nextPeriodAt(2, '14:00')).toBeNull();
  expect(await nextPeriodAt(2, '22:00')).toBeNull();
  expect(await nextPeriodAt(3, '14:00')).toMatchObject({ status: 'live' });
});

test('with too few left to play, the next period waits as a draft for the admin', async () => {
  const { nextPeriodAt, asha, admin, club, competition } = await leagueOf(2);
  await sitOut(asha, competition);
  const { id } = await nextPeriodAt(1, '14:00');
  const home = await admin.call(api.getHome, { id: club.id });
  expect(home.admin.periods).toMatchObject([{ id, step: 'start' }]);
});

test('unless told to roll over, an ended period waits for the admin', async () => {
  const { nextPeriodAt, admin, club } = await leagueOf(2, false);
  expect(await nextPeriodAt(1, '14:00')).toBeNull();
  const home = await admin.call(api.getHome, { id: club.id });
  expect(home.admin.periods).toMatchObject([{ step: 'close' }]);
});

test("an inactive club's league doesn't roll over", async () => {
  const { nextPeriodAt } = await leagueOf(70);
  expect(await nextPeriodAt(1, '14:00')).toBeNull();
});

test('rolling over needs an end date', async () => {
  const { admin, competition } = await smallBox(world);
  await expect(admin.call(api.setPeriodRules, { id: competition.id, body })).rejects.toHaveProperty(
    'fields.rollsOver',
  );
});
