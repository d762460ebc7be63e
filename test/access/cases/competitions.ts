import { randomUUID } from 'node:crypto';
import { api, competitionSettings, type CompetitionSettings } from '@league/contract';
import { confirm, draftCompetition } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { MEMBERS, NOBODY, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofBox, ofClub, type Scene } from '../scene.ts';

function settingsLike({ box }: Scene): CompetitionSettings {
  return { ...competitionSettings.cast(box, { stripUnknown: true }), name: 'Spring Boxes' };
}

async function ofDraft({ club, players }: Scene): Promise<{ id: string }> {
  return { id: (await draftCompetition(club, players)).id };
}

export const cases = [
  accessCase(api.listCompetitions, MEMBERS, ofClub),
  accessCase(api.createCompetition, SUBSCRIBED_ADMINS, (scene) => ({
    id: scene.club.id,
    body: { ...settingsLike(scene), draftId: randomUUID() },
  })),
  accessCase(api.getCompetition, MEMBERS, ofBox),
  accessCase(
    api.getCompetition,
    { about: 'a draft', ...NOBODY, admin: 200, expiredAdmin: 200 },
    ofDraft,
  ),
  accessCase(api.editCompetition, SUBSCRIBED_ADMINS, (scene) => ({
    id: scene.box.id,
    body: settingsLike(scene),
  })),
  accessCase(api.setCompetitionStatus, SUBSCRIBED_ADMINS, async ({ box, admin, awaiting }) => {
    await confirm(admin, awaiting);
    return { id: box.id, body: { status: 'finished' } };
  }),
  accessCase(api.deleteCompetition, SUBSCRIBED_ADMINS, ofDraft),
];
