import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { MEMBERS, SUBSCRIBED_MEMBERS } from '../answers.ts';
import { ofClub } from '../scene.ts';

export const cases = [
  accessCase(api.getAway, MEMBERS, ofClub),
  accessCase(api.setAway, SUBSCRIBED_MEMBERS, ({ club }) => ({
    id: club.id,
    body: { until: null },
  })),
];
