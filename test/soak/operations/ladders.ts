import { randomUUID } from 'node:crypto';
import { api, isChallengeLadder } from '@league/contract';
import { rungsOf } from '@league/dev/actors/index.ts';
import { byId } from '../club/stored.ts';
import { OVERTAKEN, type Operation } from './operation.ts';

export const ladderOperations: Operation[] = [
  {
    name: 'challenge',
    weight: 12,
    // An opponent who has moved out of reach is an invalid choice.
    refusals: [...OVERTAKEN, 'invalid'],
    async start(club, chance) {
      const ladder = chance.pick(club.competitions.filter(isChallengeLadder));
      const rungs = await rungsOf(club.admin, ladder);
      const inReach = rungs.flatMap((mine, index) =>
        rungs.slice(Math.max(0, index - ladder.reach), index).map((above) => ({ mine, above })),
      );
      const free = inReach.filter(({ mine, above }) => !mine.challengeId && !above.challengeId);
      const { mine, above } = chance.pick(free.length > 0 ? free : inReach);
      return byId(club.members, chance.pick(mine.members).id).call(api.sendChallenge, {
        id: ladder.id,
        body: { opponentId: above.id, draftId: randomUUID() },
      });
    },
  },
  {
    name: 'withdraw a challenge',
    weight: 2,
    refusals: OVERTAKEN,
    start({ board, members }, chance) {
      const unplayed = board.showing('scheduled').filter(({ isChallenge }) => isChallenge);
      const [match] = chance.some(unplayed, 1);
      if (!match) return;
      return byId(members, chance.pick(match.sideA)).call(api.withdrawChallenge, { id: match.id });
    },
  },
  {
    name: 'move to a rung',
    weight: 1,
    // The bottom rung goes when someone leaves.
    refusals: ['notFound', 'invalid'],
    async start({ admin, competitions }, chance) {
      const rungs = await rungsOf(admin, chance.pick(competitions.filter(isChallengeLadder)));
      const body = { rung: chance.pick(rungs).rung };
      return admin.call(api.moveToRung, { id: chance.pick(rungs).id, body });
    },
  },
];
