import { randomUUID } from 'node:crypto';
import { api, type ClubDetails } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { ADMINS, NOBODY, SIGNED_IN, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofClub } from '../scene.ts';

const body: ClubDetails = { name: 'Hill Club', sports: ['squash'], timeZone: 'Europe/Dublin' };

export const cases = [
  accessCase(api.createClub, SIGNED_IN, () => ({ body: { ...body, draftId: randomUUID() } })),
  accessCase(api.editClub, SUBSCRIBED_ADMINS, ({ club }) => ({ id: club.id, body })),
  accessCase(
    api.closeClub,
    { about: 'with members', ...ADMINS, admin: 409, expiredAdmin: 409 },
    ofClub,
  ),
  accessCase(
    api.closeClub,
    { about: 'once the others are gone', ...NOBODY, admin: 200, expiredAdmin: 200 },
    async ({ club, admin, member, players }) => {
      for (const { id } of [member, ...players]) await admin.call(api.removeMember, { id });
      return { id: club.id };
    },
  ),
];
