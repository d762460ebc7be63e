import { api } from '@league/contract';
import { confirm, enter, fixturesOf } from '@league/dev/actors/index.ts';
import { expect, test } from '../support/journey.ts';

// Olivia, the admin, plays too, and her side wins every match.
const FORMATS = {
  Singles: { add: 'Add 4 players', leader: /^1st, Olivia Grant \(you\), 15 points/ },
  'Fixed pairs': { add: 'Add 2 pairs', leader: /^1st, Olivia Grant & Bo \(you\), 5 points/ },
  'Rotating pairs': { add: 'Add 4 players', leader: /^1st, Olivia Grant \(you\), 15 points/ },
};

const COMBINATIONS = [
  ['Box league', 'Singles', 'Squash', '11-5 11-5 11-5'],
  ['Box league', 'Fixed pairs', 'Padel', '6-2 7-5'],
  ['Box league', 'Rotating pairs', 'Badminton', '21-15 21-19'],
  ['Fixtures', 'Singles', 'Table tennis', '11-5 11-5 12-10'],
  ['Fixtures', 'Fixed pairs', 'Tennis', '6-4 7-6'],
  ['Fixtures', 'Rotating pairs', 'Racketball', '11-5 11-5 11-5'],
  ['Ladder', 'Rotating pairs', 'Padel', '6-2 6-3'],
];

async function playTheRest({ id, admin, players }, score) {
  const [league] = (await admin.call(api.listCompetitions, { id })).items;
  const oneOf = (side) => [admin, ...players].find((player) => player.id === side[0].id);
  for (const match of await fixturesOf(admin, league)) {
    const sides = [match.sideA, match.sideB].map(oneOf);
    const [winner, loser] = match.mySide === 'B' ? sides.toReversed() : sides;
    await confirm(loser, match.result ? match : await enter(winner, match, score));
  }
}

for (const [type, format, sport, score] of COMBINATIONS) {
  test(`${type}, ${format}: from creation to the final table @competitions`, async ({
    world,
    phoneOf,
  }) => {
    const club = await world.club(['Bo', 'Cy', 'Di']);
    const phone = await phoneOf(club.admin);
    await phone.tap('Start a competition');
    await phone.fill('Name', 'Spring');
    for (const choice of [type, sport, format]) await phone.tap(choice, 'radio');
    await phone.tap('Create competition');
    for (const { name } of [club.admin, ...club.players]) await phone.tap(name, 'checkbox');
    await phone.tap(FORMATS[format].add);
    await phone.tap('Generate fixtures');

    await phone.tap('Fixtures', 'tab');
    await phone
      .find('button', /^Enter score: v/)
      .first()
      .click();
    for (const game of score.split(' ')) await phone.tap(`You won ${game.replace('-', '–')}`);
    await phone.tap(/^Submit: you won/);
    await expect(phone.text('Awaiting confirmation')).toBeVisible();

    await playTheRest(club, score);
    await expect(phone.text('Nothing left to play')).toBeVisible();
    await phone.tap('Standings', 'tab');
    await expect(phone.find('listitem', FORMATS[format].leader)).toBeVisible();
  });
}
