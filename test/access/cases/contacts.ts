import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { MEMBERS, SUBSCRIBED_MEMBERS } from '../answers.ts';
import { ofClub } from '../scene.ts';

export const cases = [
  accessCase(api.getMyNumber, MEMBERS, ofClub),
  accessCase(api.shareNumber, SUBSCRIBED_MEMBERS, (scene) => ({
    ...ofClub(scene),
    body: { number: '07700 900123', ways: ['call'] },
  })),
  accessCase(api.stopSharingNumber, MEMBERS, ofClub),
  accessCase(api.listContacts, MEMBERS, ({ fixture }) => ({ id: fixture.id })),
];
