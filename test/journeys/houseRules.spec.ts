import { confirm, playChallenge, play, startCompetition } from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';
import { relaunch, setSignal, waitUntilSaved } from '../support/signal.ts';
import { smallBox } from '../support/smallBox.ts';

test('an admin chooses one game of badminton to 15, and a phone with no signal follows it @house-rules @offline', async ({
  world,
  phoneOf,
  allowFailedRequests,
}) => {
  allowFailedRequests('net::ERR_');
  const box = await smallBox(world, { sport: 'badminton' });
  const admin = await phoneOf(box.admin);
  await admin.openCompetition('Winter Boxes');
  await admin.tap('Edit');
  await expect(admin.text('Best of 3 · Usual points')).toBeVisible();
  await expect(admin.find('radio', 'One game')).toHaveCount(0);
  await admin.tap('House rules');
  await admin.tap('One game', 'radio');
  await admin.tap('To 15', 'radio');
  await admin.tap('Save');
  await admin.tap('Rules');
  await expect(admin.text(/^A game is to 15.* At 20–all, the next point wins/)).toBeVisible();

  const asha = await phoneOf(box.asha);
  await waitUntilSaved(asha, '/home');
  await setSignal(asha, 'off');
  await asha.tap('Enter score: v Ben');
  await asha.fill('Game 1, Asha', '22');
  await asha.fill('Game 1, Ben', '20');
  await expect(asha.text('Game 1: a game never goes past 21')).toBeVisible();
  await asha.fill('Game 1, Asha', '21');
  await asha.tap('Submit: you won 1–0');
  await expect(asha.text('Pending upload')).toBeVisible();
  await relaunch(asha);
  await expect(asha.text('Pending upload')).toBeVisible();
  await setSignal(asha, 'on');
  await expect(asha.text('Awaiting confirmation')).toBeVisible();

  await confirm(box.ben, box.match);
  await admin.tap('Back');
  await expect(admin.find('listitem', /^1st, Asha, 4 points/)).toBeVisible();
  await admin.tap('Edit');
  await admin.tap('House rules');
  await expect(admin.find('radio', 'Best of 3')).toBeDisabled();
});

test('new points recount the table, and a player can read them @house-rules', async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world);
  await play(box.competition, box.asha, box.ben, '11-5 5-11 11-5 11-5');
  const [admin, ben] = await Promise.all([phoneOf(box.admin), phoneOf(box.ben)]);
  await ben.openCompetition('Winter Boxes');
  await expect(ben.find('listitem', /^1st, Asha, 5 points/)).toBeVisible();

  await admin.openCompetition('Winter Boxes');
  await admin.tap('Edit');
  await admin.tap('House rules');
  await admin.fill("3–1, winner's points", '');
  await admin.tap('House rules');
  await admin.tap('Save');
  await expect(admin.text(/^Fill in every box/)).toBeVisible();
  await admin.fill("3–1, winner's points", '12');
  await admin.tap('Save');

  await expect(ben.find('listitem', /^1st, Asha, 12 points/)).toBeVisible();
  await ben.tap('Rules');
  await expect(ben.find('img', "3–1, winner's points: 12")).toBeVisible();
  await expect(ben.text(/2 places at the top for going up/)).toBeVisible();
});

test('a ladder keeps to its own range, days and wait, and says what they are @house-rules', async ({
  world,
  phoneOf,
}) => {
  const club = await world.club(['Al', 'Bo', 'Cy', 'Di']);
  const [, , cy, di] = club.players;
  const ladder = await startCompetition(club, club.players, { name: 'Rungs', type: 'ladder' });
  await playChallenge(ladder, di, cy, '5-11 5-11 5-11');
  const admin = await phoneOf(club.admin);
  await admin.openCompetition('Rungs');
  await admin.tap('Edit');
  await admin.tap('House rules');
  for (const choice of ['2 rungs', '7 days', '2 weeks']) await admin.tap(choice, 'radio');
  await admin.tap('Save');
  await admin.tap('Rules');
  await expect(admin.text('You wait 14 days after a match before a rematch.')).toBeVisible();

  const phone = await phoneOf(di);
  await phone.openCompetition('Rungs');
  await expect(phone.text('Rematch in 14 days')).toBeVisible();
  await expect(phone.find('button', /^Challenge /)).toHaveAccessibleName('Challenge Bo');
  await phone.tap('Challenge Bo');
  await expect(phone.text(/You have 7 days to play/)).toBeVisible();
});
