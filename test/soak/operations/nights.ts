import { api, isNight, type Night } from '@league/contract';
import { drawNextRound, startNight } from '@league/dev/actors/index.ts';
import { PAIRINGS } from '@league/rules';
import { activeIn, learnOf, liveIn, type Club } from '../club/club.ts';
import type { Chance } from '../rig/chance.ts';
import type { Operation } from './operation.ts';

const GUESTS = ['Guest Ann', 'Guest Bob', 'Guest Cy'];

export const nightOperations: Operation[] = [
  {
    name: 'start a club night',
    weight: 4,
    // Someone who was ticked may have been removed.
    refusals: ['invalid'],
    start(club, chance) {
      if (liveIn(club).some(isNight)) return;
      const settings = { pairing: chance.pick(PAIRINGS), guests: chance.some(GUESTS, 2) };
      const players = chance.some(activeIn(club), 12);
      return startNight(club, players, settings).then((night) => show(club, night));
    },
  },
  atNight('draw a round', 2, async (club, night) => show(club, await drawNextRound(club, night))),
  atNight('arrive late', 1, (club, { id }, chance) => {
    const body = { memberIds: [chance.pick(activeIn(club)).id], guests: [] };
    return club.admin.call(api.addArrivals, { id, body });
  }),
  atNight('leave early', 1, ({ admin }, { table }, chance) =>
    admin.call(api.withdrawEntrant, { id: chance.pick(table).id }),
  ),
];

function atNight(
  name: string,
  weight: number,
  act: (club: Club, night: Night, chance: Chance) => Promise<unknown>,
): Operation {
  const start: Operation['start'] = (club, chance) => {
    const id = liveIn(club).findLast(isNight)?.id;
    if (!id) return;
    return club.admin.call(api.getNight, { id }).then((night) => {
      show(club, night);
      return act(club, night, chance);
    });
  };
  return { name, weight, refusals: ['conflict', 'invalid', 'notFound'], start };
}

function show(club: Club, { competition, round }: Night): void {
  learnOf(club, competition, round.matches);
}
