import { api } from '@league/contract';
import { askToEnter, startCompetition } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { ADMINS, MEMBERS, SUBSCRIBED_ADMINS, SUBSCRIBED_MEMBERS } from '../answers.ts';
import { ofBox, ofClub } from '../scene.ts';

export const cases = [
  accessCase(api.getMyEntry, MEMBERS, ofBox),
  accessCase(api.listPartners, MEMBERS, ofBox),
  accessCase(api.listEntryRequests, ADMINS, ofClub),
  accessCase(
    api.askToEnter,
    { ...SUBSCRIBED_MEMBERS, participant: 409, admin: 409 },
    async ({ club, admin, players, opponent }) => {
      const pairs = [players.slice(1, 3), [...players.slice(3), admin]];
      const { id } = await startCompetition(club, pairs, { format: 'doublesFixed' });
      return { id, body: { partnerId: opponent.id } };
    },
  ),
  accessCase(
    api.cancelEntryRequest,
    { ...SUBSCRIBED_MEMBERS, participant: 'ignored', admin: 'ignored' },
    async ({ box, member }) => {
      await askToEnter(member, box);
      return { id: box.id };
    },
  ),
  accessCase(api.decideEntryRequest, SUBSCRIBED_ADMINS, async ({ club, admin, box, member }) => {
    await askToEnter(member, box);
    const [request] = (await admin.call(api.listEntryRequests, { id: club.id })).items;
    return { id: club.id, body: { requestId: String(request?.id), decision: 'now' } };
  }),
];
