import { api } from '@league/contract';
import { draftCompetition, startCompetition } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { MEMBERS, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofBox, ofClub } from '../scene.ts';

export const cases = [
  accessCase(api.listFixtures, MEMBERS, ofBox),
  accessCase(api.listMyFixtures, MEMBERS, ofClub),
  accessCase(api.generateFixtures, SUBSCRIBED_ADMINS, async ({ club, players }) => ({
    id: (await draftCompetition(club, players)).id,
  })),
  accessCase(api.drawCycle, SUBSCRIBED_ADMINS, async ({ club, players }) => ({
    id: (await startCompetition(club, players, { format: 'doublesRotating' })).id,
    body: { cycle: 2 },
  })),
];
