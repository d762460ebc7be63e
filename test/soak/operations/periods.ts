import { api, ENTRY_DECISIONS, isNight } from '@league/contract';
import { askToEnter, fixturesOf, sitOut, startNextPeriod } from '@league/dev/actors/index.ts';
import { addDays } from '@league/rules';
import { activeIn, learnOf, liveIn, type Club, type KnownCompetition } from '../club/club.ts';
import { OVERTAKEN, type Operation } from './operation.ts';

export const periodOperations: Operation[] = [
  {
    name: 'close a period and publish the next',
    weight: 1,
    refusals: ['conflict', 'invalid'],
    start(club, chance) {
      const [period] = chance.some(liveIn(club).filter(isBoxes), 1);
      return period && turnOver(club, period);
    },
  },
  {
    name: 'sit out the next period',
    weight: 1,
    refusals: OVERTAKEN,
    start(club, chance) {
      const period = singlesIn(club).find(isBoxes);
      return period && sitOut(chance.pick(activeIn(club)), period);
    },
  },
  {
    name: 'ask to enter',
    weight: 3,
    refusals: OVERTAKEN,
    start: (club, chance) => askToEnter(chance.pick(activeIn(club)), chance.pick(singlesIn(club))),
  },
  {
    name: 'decide a request to enter',
    weight: 2,
    // The bottom box may be full.
    refusals: ['conflict', 'invalid', 'notFound'],
    async start({ id, admins }, chance) {
      const { call } = chance.pick(admins);
      const { items } = await call(api.listEntryRequests, { id });
      for (const request of chance.some(items, 1)) {
        const body = { requestId: request.id, decision: chance.pick(ENTRY_DECISIONS) };
        await call(api.decideEntryRequest, { id, body });
      }
    },
  },
  {
    name: 'go away',
    weight: 1,
    refusals: OVERTAKEN,
    start(club, chance) {
      const body = { until: addDays(club.today(), 1) };
      return chance.pick(activeIn(club)).call(api.setAway, { id: club.id, body });
    },
  },
];

/** The leagues that one player can join. */
export function singlesIn(club: Club): KnownCompetition[] {
  return liveIn(club).filter((each) => each.format === 'singles' && !isNight(each));
}

function isBoxes({ type }: KnownCompetition): boolean {
  return type === 'box';
}

async function turnOver(club: Club, period: KnownCompetition): Promise<void> {
  const next = await startNextPeriod(club, period);
  const boxes = Array.from({ length: next.boxCount }, (_, index) =>
    fixturesOf(club.admin, next, index + 1),
  );
  learnOf(club, next, (await Promise.all(boxes)).flat());
  learnOf(club, { ...period, status: 'finished' }, []);
}
