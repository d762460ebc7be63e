import { api } from '@league/contract';
import { fixturesOf, startCompetition } from '../actors/index.ts';
import type { Demo } from './cast.ts';
import { playFixture } from './playFixture.ts';

const ENDED_DAYS_AGO = 25;
const DAYS_LONG = 60;

/** A finished league, so that the top squash players have settled ratings and a line to chart. */
export async function seedRatings(demo: Demo): Promise<void> {
  const { club, players } = demo;
  const then: Demo = { ...demo, day: (offset) => demo.day(offset - ENDED_DAYS_AGO) };
  const league = await startCompetition(club, players.slice(0, 6), {
    name: 'Squash Premier',
    type: 'fixtures',
    startDate: then.day(-DAYS_LONG),
  });
  for (const match of await fixturesOf(club.admin, league))
    await playFixture(then, match, DAYS_LONG);
  await club.admin.call(api.setCompetitionStatus, { id: league.id, body: { status: 'finished' } });
}
