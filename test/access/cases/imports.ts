import { api } from '@league/contract';
import { addByName } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { SUBSCRIBED_ADMINS } from '../answers.ts';

const body = new TextEncoder().encode('Name,Box\nSam Lee,1\nJo Park,1');
const details = { name: 'Sam Lee', email: 'sam@example.com' };

export const cases = [
  accessCase(api.previewImport, SUBSCRIBED_ADMINS, ({ club }) => ({ id: club.id, body })),
  accessCase(api.importMembers, SUBSCRIBED_ADMINS, ({ club }) => ({
    id: club.id,
    query: { name: 'Spring Boxes', sport: 'squash' },
    body,
  })),
  accessCase(api.addMember, SUBSCRIBED_ADMINS, ({ club }) => ({ id: club.id, body: details })),
  accessCase(api.relinkMember, SUBSCRIBED_ADMINS, async ({ club, member }) => ({
    id: member.id,
    body: { memberId: (await addByName(club, 'M Lowe')).id },
  })),
  accessCase(api.editMember, SUBSCRIBED_ADMINS, async ({ club }) => ({
    ...(await addByName(club, 'S Lee')),
    body: details,
  })),
  accessCase(
    api.decideApplicants,
    { about: 'with a link', ...SUBSCRIBED_ADMINS },
    async ({ club, pending }) => ({
      id: club.id,
      body: {
        memberIds: [pending.id],
        decision: 'approve' as const,
        links: [{ applicantId: pending.id, memberId: (await addByName(club, 'P Quinn')).id }],
      },
    }),
  ),
];
