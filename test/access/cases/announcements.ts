import { randomUUID } from 'node:crypto';
import { api, type AnnouncementDraft } from '@league/contract';
import { announce } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { ADMINS, MEMBERS, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofClub, type Scene } from '../scene.ts';

const draft: AnnouncementDraft = { title: 'New nets', body: 'On Monday', targetSports: ['squash'] };

async function ofAnnouncement({ club }: Scene): Promise<{ id: string }> {
  return { id: (await announce(club, 'Club night')).id };
}

export const cases = [
  accessCase(api.listAnnouncements, MEMBERS, ofClub),
  accessCase(api.listAllAnnouncements, ADMINS, ofClub),
  accessCase(api.countAudience, ADMINS, ({ club }) => ({
    id: club.id,
    query: { sports: draft.targetSports },
  })),
  accessCase(api.postAnnouncement, SUBSCRIBED_ADMINS, ({ club }) => ({
    id: club.id,
    body: { ...draft, draftId: randomUUID() },
  })),
  accessCase(api.getAnnouncement, MEMBERS, ofAnnouncement),
  accessCase(
    api.getAnnouncement,
    { about: 'to squash players', ...MEMBERS, member: 404 },
    async ({ club }) => ({ id: (await announce(club, draft.title, draft)).id }),
  ),
  accessCase(api.editAnnouncement, SUBSCRIBED_ADMINS, async (scene) => ({
    ...(await ofAnnouncement(scene)),
    body: draft,
  })),
  accessCase(api.deleteAnnouncement, SUBSCRIBED_ADMINS, ofAnnouncement),
];
