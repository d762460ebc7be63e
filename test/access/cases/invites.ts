import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { ADMINS, ANYONE, SIGNED_IN, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofClub } from '../scene.ts';

export const cases = [
  accessCase(api.listInvites, ADMINS, ofClub),
  accessCase(api.createInvite, SUBSCRIBED_ADMINS, ({ club }) => ({
    id: club.id,
    body: { validForDays: 7, draftId: randomUUID() },
  })),
  accessCase(api.revokeInvite, SUBSCRIBED_ADMINS, async ({ club, admin }) => ({
    id: (await admin.call(api.createInvite, { id: club.id, body: {} })).id,
  })),
  accessCase(api.getInvitation, ANYONE, ({ club }) => ({ query: { code: club.inviteCode } })),
  accessCase(api.joinClub, SIGNED_IN, ({ club }) => ({ body: { code: club.inviteCode } })),
];
