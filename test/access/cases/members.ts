import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { ADMINS, MEMBERS, NOBODY, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofClub } from '../scene.ts';

export const cases = [
  accessCase(api.listMembers, ADMINS, ({ club, box }) => ({
    id: club.id,
    query: { search: 'a', notInCompetition: box.id },
  })),
  accessCase(api.listApplicants, ADMINS, ofClub),
  accessCase(api.decideApplicants, SUBSCRIBED_ADMINS, ({ club, pending }) => ({
    id: club.id,
    body: { memberIds: [pending.id], decision: 'approve' },
  })),
  accessCase(api.dropApplication, { ...NOBODY, pending: 200 }, ({ pending }) => ({
    id: pending.id,
  })),
  accessCase(api.setRole, SUBSCRIBED_ADMINS, ({ member }) => ({
    id: member.id,
    body: { role: 'admin' },
  })),
  accessCase(api.removeMember, SUBSCRIBED_ADMINS, ({ opponent }) => ({ id: opponent.id })),
  accessCase(api.leaveClub, { ...MEMBERS, admin: 409, expiredAdmin: 409 }, ({ club }) => ({
    id: club.id,
    body: {},
  })),
  accessCase(api.leaveClub, { about: 'naming a successor', ...ADMINS }, ({ club, opponent }) => ({
    id: club.id,
    body: { successorId: opponent.id },
  })),
];
