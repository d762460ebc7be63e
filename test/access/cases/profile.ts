import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { MEMBERS, NOBODY, SIGNED_IN } from '../answers.ts';

export const cases = [
  accessCase(api.getPlayer, MEMBERS, ({ participant }) => ({ id: participant.id })),
  accessCase(api.getPlayer, { about: 'an applicant', ...NOBODY }, ({ pending }) => ({
    id: pending.id,
  })),
  accessCase(api.listPlayerMatches, MEMBERS, ({ participant }) => ({ id: participant.id })),
  accessCase(api.changeName, SIGNED_IN, () => ({ body: { displayName: 'Nia Ford' } })),
  accessCase(
    api.deleteAccount,
    { ...SIGNED_IN, admin: 409, otherAdmin: 409, expiredAdmin: 409 },
    () => ({}),
  ),
];
