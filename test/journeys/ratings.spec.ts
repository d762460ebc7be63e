import { api } from '@league/contract';
import { draftCompetition, play, startCompetition } from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';

const WIN = '11-5 11-5 11-5';

async function ashaBeatsBen(world) {
  const club = await world.club(['Asha', 'Ben', 'Cara', 'Dev']);
  const [asha, ben] = club.players;
  const league = await startCompetition(club, [asha, ben], { type: 'fixtures', returnLeg: true });
  await play(league, asha, ben, WIN);
  await world.finishJobs();
  return { club, league, asha, ben };
}

test('a fixture shows the chances, its result moves the ratings, and a void takes that back @ratings', async ({
  world,
  phoneOf,
}) => {
  const { club, league, asha, ben } = await ashaBeatsBen(world);
  const phone = await phoneOf(ben);
  await phone.tap(/^v Asha/);
  await expect(phone.find('img', 'You 19%, Asha 81%')).toBeVisible();

  const { id } = await play(league, asha, ben, '11-9 9-11 12-10 11-9');
  await expect(phone.find('group', /^Ben, 1\d{3}, up \d+, Provisional$/)).toBeVisible();
  await expect(phone.find('group', /^Asha, 1\d{3}, down \d+/)).toBeVisible();

  await club.admin.call(api.voidResult, { id });
  await expect(phone.find('group', 'Ben, 1321, Provisional')).toBeVisible();
});

test("a player's page has their chart, form, record against you and best partners @ratings", async ({
  world,
  phoneOf,
}) => {
  const { club, asha, ben } = await ashaBeatsBen(world);
  const others = club.players.slice(2);
  const padel = await startCompetition(club, [[asha, ben], others], {
    sport: 'padel',
    format: 'doublesFixed',
  });
  await play(padel, asha, others[0], '6-2 6-3');

  const phone = await phoneOf(ben);
  await phone.tap('Profile', 'tab');
  await phone.tap('Padel', 'radio');
  await phone.tap('Asha, Won 1 of 1');
  await expect(phone.text('They lead 1–0')).toBeVisible();
  await expect(phone.find('img', /^Rating went from 1500 to 1679 in 1 match/)).toBeVisible();
  await expect(phone.find('img', 'Oldest first: won')).toBeVisible();
  await expect(phone.text('Provisional')).toBeVisible();
});

test('an admin hides ratings from the club, and still seeds a ladder by them @ratings', async ({
  world,
  phoneOf,
}) => {
  const { club, asha } = await ashaBeatsBen(world);
  await draftCompetition(club, club.players.toReversed(), { name: 'Spring', type: 'ladder' });
  const [admin, player] = await Promise.all([phoneOf(club.admin), phoneOf(asha)]);
  await player.tap('Profile', 'tab');
  await expect(player.text('1679')).toBeVisible();

  await admin.tap('Admin', 'tab');
  await admin.tap('Show ratings', 'switch');
  await expect(player.text('1679')).toBeHidden();
  await expect(player.text('Recent form')).toBeVisible();

  await admin.openCompetition('Spring');
  await expect(admin.find('button', 'Move Dev up')).toBeDisabled();
  await admin.tap('Seed by rating');
  await admin.tap('Put in rating order');
  await expect(admin.find('button', 'Move Asha up')).toBeDisabled();
  await expect(admin.find('button', 'Move Cara down')).toBeDisabled();
});
