import { draftCompetition, play, pointsIn, startCompetition } from '@league/dev/actors/index.ts';
import { HOUR_MS } from '@league/rules';
import { expect, test } from '../support/journey.ts';

test('an admin enters a latecomer, moves and withdraws players, finishes and reopens', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fi']);
  const [al, bo] = club.players;
  const league = await startCompetition(club, club.players.slice(0, 5), { boxSize: 4 });
  await play(league, al, bo, '11-1 11-1 11-1');
  const phone = await phoneOf(club.admin);
  await phone.openCompetition('Winter Boxes');
  await phone.tap('Add players');
  await phone.tap('Fi', 'checkbox');
  for (const button of ['Add 1 player', 'Manage', 'Move or withdraw players', 'Move Di']) {
    await phone.tap(button);
  }
  await phone.tap('Box 1', 'radio');
  for (const button of ['Withdraw Al', 'Withdraw', 'Back']) await phone.tap(button);
  await expect(phone.find('listitem')).toHaveText([/Al.*Withdrawn.*5 pts/, /Bo/, /Cy/, /Di/]);
  await phone.tap(/Go to a box$/);
  await phone.tap('Box 2', 'radio');
  await expect(phone.find('listitem')).toHaveText([/Ed/, /Fi/]);

  for (const button of ['Manage', 'Finish competition', 'Finish it']) await phone.tap(button);
  await expect(phone.find('button', 'Add players')).toHaveCount(0);
  for (const button of ['Manage', 'Reopen competition']) await phone.tap(button);
  await expect(phone.find('button', 'Add players')).toBeVisible();
});

test('an admin selects everyone, seeds by position, is warned of a short box, and deletes the draft', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  // A refresh that the last move set off can still be on its way as the draft goes.
  allowFailedRequests(404);
  const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fi']);
  await draftCompetition(club, [], { format: 'doublesRotating', boxSize: 4 });
  const phone = await phoneOf(club.admin);
  await phone.openCompetition('Winter Boxes');
  for (const button of ['Add players', 'Select all', 'Add 7 players', 'Fi'])
    await phone.tap(button);
  await phone.fill('New position', '8');
  await phone.tap('Move to this position');
  await expect(phone.text('Enter a number from 1 to 7')).toBeVisible();
  await phone.fill('New position', '1');
  await phone.tap('Move to this position');
  await expect(phone.find('button', 'Move Fi up')).toBeDisabled();
  await expect(phone.text('This box needs 4 players to play')).toBeVisible();

  for (const button of ['Manage', 'Delete competition', 'Delete it']) await phone.tap(button);
  await expect(phone.text('No competitions yet')).toBeVisible();
});

test('an admin draws a further cycle of rotating pairs', async ({ world, phoneOf }) => {
  const club = await world.club(['Al', 'Bo', 'Cy', 'Di']);
  await startCompetition(club, club.players, { type: 'ladder', format: 'doublesRotating' });
  const phone = await phoneOf(club.admin);
  await phone.openCompetition('Winter Boxes');
  await phone.tap('Fixtures', 'tab');
  await expect(phone.find('heading', /^Round/)).toHaveCount(3);
  for (const button of ['Manage', 'Draw a further cycle', 'Draw cycle 2']) await phone.tap(button);
  await expect(phone.find('heading', 'Round 4')).toBeVisible();
});

test('a player enters a match tie-break, a retirement and a walkover', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Al', 'Bo', 'Cy', 'Di']);
  const league = await startCompetition(club, club.players, { sport: 'tennis' });
  const phone = await phoneOf(club.players[0]);

  for (const button of ['Enter score: v Bo', 'You won 6–4', 'Bo won 6–3']) await phone.tap(button);
  await phone.tap('Match tie-break', 'checkbox');
  await phone.tap('You won 10–8');
  await phone.tap('Yesterday', 'radio');
  await phone.tap('Submit: you won 2–1');
  await expect(phone.text('Winter Boxes · Yesterday')).toBeVisible();

  for (const button of ['Enter score: v Cy', 'You won 6–1']) await phone.tap(button);
  await phone.fill('Set 2, Al', '2');
  await phone.fill('Set 2, Cy', '3');
  for (const choice of ['Retirement', 'You']) await phone.tap(choice, 'radio');
  await phone.tap('Submit: you lost by retirement');

  await phone.tap('Enter score: v Di');
  for (const choice of ['Walkover', 'Di']) await phone.tap(choice, 'radio');
  await phone.tap('Submit: you won by walkover');
  await expect(phone.text('Awaiting confirmation')).toHaveCount(3);

  await world.passTime(48 * HOUR_MS);
  expect(await pointsIn(club.admin, league)).toBe('Al 10, Cy 5, Bo 2, Di 0');
});
