import { api } from '@league/contract';
import { enter } from '@league/dev/actors/index.ts';
import { DAY_MS, HOUR_MS } from '@league/rules';
import { expect, test } from '../support/journey.ts';
import { smallBox } from '../support/smallBox.ts';

test('an admin sets up a box league, seeds it, previews the boxes and generates fixtures', async ({
  world,
  phoneOf,
}) => {
  const names = ['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fi'];
  const phone = await phoneOf((await world.club(names)).admin);
  await phone.tap('Start a competition');
  await phone.tap('Racketball', 'radio');
  await phone.tap('PAR 15', 'radio');
  await phone.tap('6', 'radio');
  await phone.tap('Create competition');
  await expect(phone.text('Give the competition a name')).toBeVisible();
  await phone.fill('Name', 'Spring Boxes');
  await phone.tap('Create competition');

  for (const name of names) await phone.tap(name, 'checkbox');
  await phone.tap('Add 6 players');
  await phone.tap('Move Di up');
  await phone.tap('Edit');
  await phone.tap('4', 'radio');
  await phone.tap('Save');
  await expect(phone.find('heading', /^Box/)).toHaveText(['Box 1', 'Box 2']);

  await phone.tap('Generate fixtures');
  await expect(phone.find('listitem')).toHaveText([/Al/, /Bo/, /Di/]);
  await phone.tap('Fixtures', 'tab');
  await expect(phone.find('button', /^Enter score/)).toHaveCount(3);
  await phone
    .find('button', /^Enter score/)
    .first()
    .click();
  await expect(phone.find('button', /won 15–13$/)).toHaveCount(2);
});

test('11–10 in squash blocks Submit and cites game 1 @acceptance-4', async ({ world, phoneOf }) => {
  const phone = await phoneOf((await smallBox(world, { scoring: 'par11' })).asha);
  await phone.tap('Enter score: v Ben');
  await phone.fill('Game 1, Asha', '11');
  await phone.fill('Game 1, Ben', '10');
  await expect(phone.text('Game 1: a game must be won by two')).toBeVisible();
  await expect(phone.find('button', 'Submit')).toBeDisabled();
});

test('a confirmed 2–1 in tennis gives 5 points and 2, on a table that moves by itself @acceptance-5', async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world, { sport: 'tennis' });
  const asha = await phoneOf(box.asha);
  await asha.openCompetition('Winter Boxes');
  await asha.tap('Grid', 'radio');
  await asha.tap('Enter score: Asha v Ben');
  for (const set of ['You won 6–4', 'Ben won 7–5', 'You won 6–2']) await asha.tap(set);
  await asha.tap('Submit: you won 2–1');
  await asha.tap('Table', 'radio');
  await expect(asha.find('listitem', /Asha \(you\), 0 points/)).toBeVisible();

  const ben = await phoneOf(box.ben);
  await ben.tap(/you lost 2–1/);
  await ben.tap('Confirm or dispute');
  await ben.tap('Confirm');
  await expect(ben.text('Ben confirmed it')).toBeVisible();

  await expect(asha.find('listitem', /^1st, Asha \(you\), 5 points/)).toBeVisible();
  await expect(asha.find('listitem', /^2nd, Ben, 2 points/)).toBeVisible();
  await asha.tap('History', 'tab');
  await expect(asha.text('6–4, 5–7, 6–2')).toBeVisible();
});

test('a result confirms itself after 48 hours @acceptance-7', async ({ world, phoneOf }) => {
  const { asha, match } = await smallBox(world);
  await enter(asha, match, '11-5 11-5 11-5');
  const phone = await phoneOf(asha);
  await expect(phone.text('Awaiting confirmation')).toBeVisible();
  await phone.openCompetition('Winter Boxes');
  await expect(phone.find('listitem', /Asha \(you\), 0 points/)).toBeVisible();

  await world.passTime(48 * HOUR_MS);
  await expect(phone.find('listitem', /Asha \(you\), 5 points/)).toBeVisible();
  await phone.tap('History', 'tab');
  await phone.tap(/you won 3–0/);
  await expect(phone.text('Confirmed automatically after 48 hours')).toBeVisible();
});

test('an expired club blocks result entry, and shows its admin only Subscribe @acceptance-9', async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world);
  await world.passTime(31 * DAY_MS);

  const asha = await phoneOf(box.asha);
  await asha.tap('Enter score: v Ben');
  await expect(asha.find('heading', 'Enter score')).toBeVisible();
  await expect(asha.text('Club subscription inactive')).toBeVisible();
  await expect(asha.find('button', /^Submit/)).toHaveCount(0);

  const admin = await phoneOf(box.admin);
  await expect(admin.find('heading', 'Subscribe')).toBeVisible();
  await expect(admin.find('tab')).toHaveCount(0);
});

test('a dispute needs a reason, and an admin settles it by editing the score', async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world);
  await enter(box.asha, box.match, '11-5 11-5 11-5');
  const ben = await phoneOf(box.ben);
  await ben.tap('Dispute');
  await ben.tap('Send dispute');
  await expect(ben.text('Say what is wrong')).toBeVisible();
  await ben.fill('Reason', 'I took the third');
  await ben.tap('Send dispute');
  await expect(ben.text('Disputed')).toBeVisible();

  const admin = await phoneOf(box.admin);
  await admin.tap('1 dispute to settle');
  await admin.tap(/Asha won 3–0/);
  await expect(admin.text('I took the third')).toBeVisible();
  for (const button of [
    'Edit result',
    'Undo',
    'Ben won 11–9',
    'Asha won 11–5',
    'Submit: Asha won 3–1',
  ])
    await admin.tap(button);
  await expect(admin.text('Olivia Grant corrected the result')).toBeVisible();
  await expect(ben.text('Disputed')).toHaveCount(0);
});

test('an admin accepts a disputed result, then voids it, and the match can be played again', async ({
  world,
  phoneOf,
}) => {
  const { admin, asha, ben, match } = await smallBox(world);
  await enter(asha, match, '11-5 11-5 11-5');
  await ben.call(api.disputeResult, { id: match.id, body: { reason: "We haven't played" } });
  const phone = await phoneOf(admin, { path: `/match?id=${match.id}` });
  await phone.tap('Accept this score, from Asha');
  await expect(phone.text('Confirmed')).toBeVisible();
  await phone.tap('Void result');
  await phone.tap('Void it');
  await expect(phone.text('Result voided')).toBeVisible();
  await expect(phone.find('button', 'Enter score')).toBeVisible();
});
