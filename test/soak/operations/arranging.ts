import { api } from '@league/contract';
import { proposeTimes } from '@league/dev/actors/index.ts';
import { addDays } from '@league/rules';
import { actingFor } from '../club/club.ts';
import { byId } from '../club/stored.ts';
import { OVERTAKEN, type Operation } from './operation.ts';

// So few, and so close, that a player's matches often want the same half hour.
const TIMES = ['19:00', '19:20', '20:00'];
const LATEST_PROPOSALS = 6;

export const arrangingOperations: Operation[] = [
  {
    name: 'propose times',
    weight: 6,
    // One of them may be agreed already.
    refusals: [...OVERTAKEN, 'invalid'],
    start(club, chance) {
      const [match] = chance.some(club.board.showing('scheduled'), 1);
      if (!match) return;
      const times = chance.some(TIMES, 2).map((time) => `${addDays(club.today(), 3)} ${time}`);
      return proposeTimes(actingFor(club, chance.pick(match.sideA)), match, ...times);
    },
  },
  {
    name: 'accept a time',
    weight: 4,
    refusals: OVERTAKEN,
    start({ ledger, members }, chance) {
      const proposals = ledger.acknowledged(api.proposeTimes).slice(-LATEST_PROPOSALS);
      const match = chance.some(proposals, 1)[0]?.reply;
      if (!match?.arrangement?.proposal) return;
      const body = { at: chance.pick(match.arrangement.proposal.times) };
      return byId(members, chance.pick(match.sideB).id).call(api.acceptTime, {
        id: match.id,
        body,
      });
    },
  },
];
