import { api, nameSide } from '@league/contract';
import { confirm, draftCompetition, enter, entrantsOf } from '@league/dev/actors/index.ts';
import { fixtureBetween, play, startCompetition } from '@league/dev/actors/index.ts';
import { enterPoints, startNight } from '@league/dev/actors/nights.ts';
import { smallBox } from '@league/test/support/smallBox.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { expect, test } from 'vitest';

const world = await worldForFile();
const WIN = '11-5 11-5 11-5';
const NONE = { chanceOfA: null, players: [] };

async function formOf({ id }, viewer) {
  await world.finishJobs();
  return (await viewer.call(api.getPlayerForm, { id })).sports;
}

async function ratingsIn({ id }, viewer) {
  await world.finishJobs();
  return viewer.call(api.getMatchRatings, { id });
}

async function ashaBeatsBen() {
  const box = await smallBox(world, { type: 'fixtures' }, ['Cara']);
  await play(box.competition, box.asha, box.ben, WIN);
  await world.finishJobs();
  return { ...box, cara: box.club.players[2] };
}

test('a result moves ratings once it is confirmed, and voiding it takes them back', async () => {
  const { admin, asha, ben, match } = await smallBox(world);
  await enter(asha, match, WIN);
  expect(await formOf(asha, ben)).toEqual([]);

  await confirm(ben, match);
  expect(await formOf(asha, ben)).toMatchObject([
    {
      sport: 'squash',
      rating: { value: 1679, isProvisional: true, history: [1500, 1679] },
      recent: ['won'],
      againstViewer: { won: 1, drawn: 0, lost: 0 },
    },
  ]);
  expect((await ratingsIn(match, asha)).players).toContainEqual({
    memberId: ben.id,
    value: 1321,
    change: -179,
    isProvisional: true,
  });

  await admin.call(api.voidResult, { id: match.id });
  expect([await formOf(asha, ben), await formOf(ben, ben)]).toEqual([[], []]);
  expect(await ratingsIn(match, asha)).toEqual(NONE);
});

test('a walkover shows in form, and gives no rating', async () => {
  const { asha, ben, match } = await smallBox(world);
  await confirm(
    ben,
    await enter(asha, match, '', { outcome: 'walkover', concededBy: match.mySide }),
  );
  expect(await formOf(asha, asha)).toMatchObject([
    { rating: null, recent: ['lost'], againstViewer: null },
  ]);
  expect(await ratingsIn(match, asha)).toEqual(NONE);
});

test("a fixture favours the last meeting's winner, in that sport alone", async () => {
  const { club, asha, ben } = await ashaBeatsBen();
  const rematch = async (sport) =>
    fixtureBetween(await startCompetition(club, [asha, ben], { sport }), asha, ben);
  const squash = await rematch('squash');
  const { chanceOfA } = await ratingsIn(squash, asha);
  expect(squash.mySide === 'A' ? chanceOfA : 100 - chanceOfA).toBe(81);
  expect(await ratingsIn(await rematch('tennis'), asha)).toEqual(NONE);
});

test('doubles rate all four players, and name a winning partner', async () => {
  const club = await world.club(['Asha', 'Ben', 'Cara', 'Dev']);
  const [asha, ben, cara, dev] = club.players;
  const pairs = await startCompetition(
    club,
    [
      [asha, ben],
      [cara, dev],
    ],
    { sport: 'padel', format: 'doublesFixed' },
  );
  const match = await play(pairs, asha, cara, '6-2 6-3');
  expect((await ratingsIn(match, dev)).players).toHaveLength(4);
  expect(await formOf(asha, ben)).toMatchObject([
    { againstViewer: null, bestPartners: [{ name: 'Ben', played: 1, won: 1 }] },
  ]);
});

test("a club night's draw shows in form, and brings the two ratings closer", async () => {
  const { club, admin, asha, ben } = await ashaBeatsBen();
  const night = await startNight(club, [asha, ben], { sport: 'squash', format: 'singles' });
  await enterPoints(admin, night.round.matches[0], 12);
  const [{ rating, ...form }] = await formOf(asha, ben);
  expect(form).toMatchObject({ recent: ['won', 'drawn'], againstViewer: { won: 1, drawn: 1 } });
  expect(rating.history).toEqual([1500, 1679, 1538]);
});

test('hidden ratings reach nobody, and are up to date when shown again', async () => {
  const { club, admin, asha, ben, cara, competition, match } = await ashaBeatsBen();
  const show = (areShown) => admin.call(api.setRatingSettings, { id: club.id, body: { areShown } });
  await show(false);
  await play(competition, cara, asha, WIN);
  for (const viewer of [asha, admin]) {
    expect(await formOf(asha, viewer)).toMatchObject([{ rating: null, recent: ['won', 'lost'] }]);
    expect(await ratingsIn(match, viewer)).toEqual(NONE);
    expect(await ratingsIn(await fixtureBetween(competition, ben, cara), viewer)).toEqual(NONE);
  }
  await show(true);
  expect((await formOf(asha, ben))[0].rating.history).toHaveLength(3);
});

test.each(['box', 'ladder'])(
  'a draft %s is seeded by rating, with the unrated last',
  async (type) => {
    const { club, admin, asha, ben, cara } = await ashaBeatsBen();
    const draft = await draftCompetition(club, [cara, ben, admin, asha], { type });
    await admin.call(api.seedByRating, { id: draft.id });
    const names = (await entrantsOf(club, draft)).map(({ members }) => nameSide(members));
    expect(names).toEqual(['Asha', 'Ben', 'Cara', 'Olivia Grant']);
  },
);

test('seeding by rating is refused after the start, and when nobody has a rating', async () => {
  const { club, admin, competition } = await ashaBeatsBen();
  const seed = ({ id }) => admin.call(api.seedByRating, { id });
  await expect(seed(competition)).rejects.toThrow('Seeding is fixed');
  const tennis = await draftCompetition(club, club.players, { sport: 'tennis' });
  await expect(seed(tennis)).rejects.toThrow('Nobody here has a tennis rating yet');
});

test('a result that missed its rating gets it overnight', async () => {
  const { club, asha } = await ashaBeatsBen();
  await world.server.context().db.deleteFrom('ratingSteps').where('clubId', '=', club.id).execute();
  await world.passTime(0);
  expect(await formOf(asha, asha)).toMatchObject([{ rating: { value: 1679 } }]);
});
