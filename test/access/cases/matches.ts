import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { ADMINS, MEMBERS } from '../answers.ts';
import { ofBox } from '../scene.ts';

export const cases = [
  accessCase(api.getMatch, MEMBERS, ({ confirmed }) => ({ id: confirmed.id })),
  accessCase(api.listMatchEvents, MEMBERS, ({ confirmed }) => ({ id: confirmed.id })),
  accessCase(api.listHistory, MEMBERS, ofBox),
  accessCase(api.listDisputes, ADMINS, async ({ club, participant, awaiting }) => {
    await participant.call(api.disputeResult, { id: awaiting.id, body: { reason: 'I won' } });
    return { id: club.id };
  }),
];
