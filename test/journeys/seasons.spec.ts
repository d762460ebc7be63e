import { boxesOf, fixturesOf, startCompetition } from '@league/dev/actors/index.ts';
import { addDays } from '@league/rules';
import { expect, test } from '../support/journey.ts';
import { lasting, passTimeUntil, playInNameOrder } from '../support/periods.ts';

const NAMES = ['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fi', 'Gus', 'Hal', 'Ivy'];
const tag = '@seasons';

test(
  'one player sits out, another asks in, and the admin closes the period',
  { tag },
  async ({ world, phoneOf }) => {
    const club = await world.club(NAMES);
    const dates = lasting(world, 4);
    const league = await startCompetition(club, club.players.slice(0, 8), { boxSize: 4, ...dates });
    await playInNameOrder(club, league);
    await passTimeUntil(world, addDays(dates.endDate, 1), '09:00');

    const hal = await phoneOf(club.players[7]);
    await hal.openCompetition('Winter Boxes');
    await expect(hal.find('listitem', /Promotion place/)).toHaveText([/Ed/, /Fi/]);
    await hal.tap('Sit out the next period', 'switch');
    const ivy = await phoneOf(club.players[8]);
    await ivy.openCompetition('Winter Boxes');
    await expect(ivy.find('listitem', /Relegation place/)).toHaveText([/Cy/, /Di/]);
    await ivy.tap('Ask to enter');

    const admin = await phoneOf(club.admin);
    for (const button of ['1 request to enter', 'Add next period: Ivy', 'Back'])
      await admin.tap(button);
    await expect(ivy.text("You're in from the next period")).toBeVisible();
    await admin.tap('Winter Boxes, Ended: close the period');
    await admin.tap('Close and propose boxes');
    await expect(admin.find('button', 'Put back Hal')).toBeVisible();
    await expect(admin.find('button', 'Ed, Promoted from box 2')).toBeVisible();
    await admin.tap('Move Fi down');
    await expect(admin.find('button', 'Cy, Proposed for box 2')).toBeVisible();
    await admin.tap('Start period 2');

    await ivy.tap('Go to period 2');
    await expect(ivy.find('listitem')).toHaveText([/Fi/, /Di/, /Gus/, /Ivy \(you\)/]);
    await hal.tap('Go to period 2');
    await expect(hal.text("You're sitting out this period")).toBeVisible();
  },
);

test(
  'a league rolls over by itself, and its winners stay on show',
  { tag },
  async ({ world, phoneOf }) => {
    const club = await world.club(NAMES.slice(0, 8));
    const dates = lasting(world, 4);
    await playInNameOrder(
      club,
      await startCompetition(club, club.players, { boxSize: 4, ...dates }),
    );
    const phone = await phoneOf(club.admin);
    await phone.openCompetition('Winter Boxes');
    for (const button of ['Manage', 'Promotion and roll-over']) await phone.tap(button);
    await phone.tap('1 up, 1 down', 'radio');
    await phone.tap('Roll over by itself', 'switch');
    await phone.tap('Save');
    await expect(phone.find('listitem', /Relegation place/)).toHaveText([/Di/]);

    await passTimeUntil(world, addDays(dates.endDate, 1), '14:00');
    await phone.tap('Go to period 2');
    await expect(phone.find('listitem')).toHaveText([/Al/, /Bo/, /Cy/, /Ed/]);
    await phone.tap('Past periods and winners');
    await expect(phone.text('Al won box 1')).toBeVisible();
    await phone.tap('Winners of period 1');
    await expect(phone.text('Ed')).toBeVisible();
    await expect(phone.text('Box 2 · 15 points')).toBeVisible();
  },
);

test('a player enters with a partner', { tag }, async ({ world, phoneOf }) => {
  const club = await world.club(NAMES.slice(0, 6));
  const pairs = [club.players.slice(0, 2), club.players.slice(2, 4)];
  const league = await startCompetition(club, pairs, { format: 'doublesFixed' });
  const ed = await phoneOf(club.players[4]);
  await ed.openCompetition('Winter Boxes');
  await ed.tap('Ask to enter');
  await ed.tap('Fi', 'checkbox');
  await ed.tap('Ask to enter with Fi');
  await expect(ed.text("You've asked to enter")).toBeVisible();

  const admin = await phoneOf(club.admin);
  for (const button of ['1 request to enter', 'Add now: Ed & Fi']) await admin.tap(button);
  await expect(ed.find('listitem', /Ed & Fi \(you\)/)).toBeVisible();
  expect(await boxesOf(club, league)).toEqual(['Al & Bo, Cy & Di, Ed & Fi']);
  expect(await fixturesOf(club.admin, league)).toHaveLength(3);
});

test(
  "a player who is away can't be challenged, and their rung says why",
  { tag },
  async ({ world, phoneOf }) => {
    const club = await world.club(['Al', 'Bo']);
    await startCompetition(club, club.players, { type: 'ladder', name: 'Ladder' });
    const [al, bo] = await Promise.all(club.players.map((player) => phoneOf(player)));
    await bo.openCompetition('Ladder');
    await al.tap('Profile', 'tab');
    await al.tap(/^Away or injured/);
    await al.tap('Mark me away');
    await expect(bo.find('button', /^Rung 1 · Al.*Away until/)).toBeVisible();
    await expect(bo.find('button', 'Challenge Al')).toHaveCount(0);

    await al.tap(/^Away until/);
    await al.tap("I'm back");
    await expect(bo.find('button', 'Challenge Al')).toBeVisible();
  },
);
