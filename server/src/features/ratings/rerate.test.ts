import { randomUUID } from 'node:crypto';
import { api, DEFAULT_TIME_ZONE } from '@league/contract';
import { fixturesOf, playMatch, seededRandom, startCompetition } from '@league/dev/actors/index.ts';
import { addDays, dayIn, rateHistory, ratingOf } from '@league/rules';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { rerate } from './rerate.ts';

const world = await worldForFile();
const daysAgo = (days) => addDays(dayIn(DEFAULT_TIME_ZONE, world.clock.now()), -days);

/** Four players in three differently scored squash competitions, and our own note of the results. */
async function openSeason() {
  const club = await world.club(['Asha', 'Ben', 'Cara', 'Dev']);
  const { admin, players } = club;
  const fixtures = [];
  for (const settings of [{}, { scoring: 'par15' }, { format: 'doublesRotating' }]) {
    const competition = await startCompetition(club, players, {
      ...settings,
      startDate: daysAgo(30),
    });
    fixtures.push(...(await fixturesOf(admin, competition)).slice(0, 3));
  }
  // A map keeps the order in which matches were first entered.
  const results = new Map();

  async function score(match, days, seed) {
    const entry = {
      games: playMatch(match.competition, seededRandom(seed)),
      playedOn: daysAgo(days),
    };
    const endpoint = results.get(match.id) ? api.correctResult : api.enterResult;
    await admin.call(endpoint, { id: match.id, body: { ...entry, entryId: randomUUID() } });
    const [sideA, sideB] = [match.sideA, match.sideB].map((side) => side.map(({ id }) => id));
    results.set(match.id, { ...entry, sideA, sideB, format: match.competition });
  }

  async function annul({ id }) {
    if (!results.get(id)) return;
    await admin.call(api.voidResult, { id });
    results.set(id, null);
  }

  async function expectFreshRatings() {
    await world.finishJobs();
    const inOrder = [...results.values()]
      .filter(Boolean)
      .sort((one, other) => one.playedOn.localeCompare(other.playedOn));
    const steps = rateHistory({ sport: 'squash', scoring: 'par11' }, inOrder).steps.flat();
    for (const { id } of players) {
      const { sports } = await admin.call(api.getPlayerForm, { id });
      expect(sports[0]?.rating.history.slice(1) ?? []).toEqual(
        steps.filter((step) => step.id === id).map(ratingOf),
      );
    }
  }

  return { club, fixtures, score, annul, expectFreshRatings };
}

test('after any late, edited and voided results, ratings are those of a fresh start', async () => {
  const anyDeed = fc.record({
    fixture: fc.nat(8),
    days: fc.nat(4),
    seed: fc.option(fc.nat(), { freq: 4 }),
  });
  await fc.assert(
    fc.property(fc.array(anyDeed, { minLength: 12, maxLength: 16 }), async (deeds) => {
      const { fixtures, score, annul, expectFreshRatings } = await openSeason();
      for (const { fixture, days, seed } of deeds) {
        await (seed === null ? annul(fixtures[fixture]) : score(fixtures[fixture], days, seed));
        await expectFreshRatings();
      }
    }),
    { numRuns: 2, endOnFailure: true },
  );
});

test('results that are confirmed and rated all at once give the same ratings', async () => {
  const { club, fixtures, score, expectFreshRatings } = await openSeason();
  await Promise.all(
    fixtures.map(async (match, index) => {
      await score(match, index, index);
      // As another server process would, beside this one's own worker.
      await rerate(world.server.context(), {
        clubId: club.id,
        sport: 'squash',
        since: daysAgo(index),
      });
    }),
  );
  await expectFreshRatings();
});
