import { enter, startCompetition } from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';
import { enterWin } from '../support/scoring.ts';
import { smallBox } from '../support/smallBox.ts';

// Here sheets slide, as they do for most people.
test.use({ reducedMotion: 'no-preference' });

test('from Home, 3–0 in squash takes 6 taps at most, and confirming it 1 @taps', async ({
  world,
  phoneOf,
}) => {
  const box = await smallBox(world);
  const asha = await phoneOf(box.asha);
  await enterWin(asha, 'Ben');
  await expect(asha.text('Awaiting confirmation')).toBeVisible();
  expect(asha.taps).toBeLessThanOrEqual(6);

  const ben = await phoneOf(box.ben);
  await ben.tap('Confirm');
  await expect(asha.text('Awaiting confirmation')).toHaveCount(0);
  expect(ben.taps).toBeLessThanOrEqual(1);
});

test('from Home, straight sets in tennis take 5 taps at most @taps', async ({ world, phoneOf }) => {
  const phone = await phoneOf((await smallBox(world, { sport: 'tennis' })).asha);
  for (const button of ['Enter score: v Ben', 'You won 6–4', 'You won 7–5', 'Submit: you won 2–0'])
    await phone.tap(button);
  await expect(phone.text('Awaiting confirmation')).toBeVisible();
  expect(phone.taps).toBeLessThanOrEqual(5);
});

test('from Home, a dispute with a ready reason takes 3 taps at most @taps', async ({
  world,
  phoneOf,
}) => {
  const { asha, ben, match } = await smallBox(world);
  await enter(asha, match, '11-5 11-5 11-5');
  const phone = await phoneOf(ben);
  await phone.tap('Dispute');
  await phone.tap('The score is wrong', 'radio');
  await phone.tap('Send dispute');
  await expect(phone.text('Disputed')).toBeVisible();
  expect(phone.taps).toBeLessThanOrEqual(3);
});

test('from Home, a challenge takes 3 taps at most @taps', async ({ world, phoneOf }) => {
  const club = await world.club(['Ben', 'Cy', 'Asha']);
  await startCompetition(club, club.players, { name: 'Club Ladder', type: 'ladder' });
  const phone = await phoneOf(club.players[2]);
  for (const button of ['Challenge: Club Ladder', 'Challenge Ben', 'Send challenge'])
    await phone.tap(button);
  await expect(phone.find('button', 'Enter score: v Ben')).toBeVisible();
  expect(phone.taps).toBeLessThanOrEqual(3);
});
