import { api } from '@league/contract';
import { draftCompetition, entrantOf, startCompetition } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { ADMINS, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofBox } from '../scene.ts';

export const cases = [
  accessCase(api.listEntrants, ADMINS, ofBox),
  accessCase(api.addEntrants, SUBSCRIBED_ADMINS, ({ box, member }) => ({
    id: box.id,
    body: { entrants: [[member.id]] },
  })),
  accessCase(api.seedEntrant, SUBSCRIBED_ADMINS, async ({ club, players, participant }) => {
    const draft = await draftCompetition(club, players);
    return { id: (await entrantOf(club, draft, participant)).id, body: { seed: 1 } };
  }),
  accessCase(api.moveEntrant, SUBSCRIBED_ADMINS, async ({ club, players, member }) => {
    const twoBoxes = await startCompetition(club, [member, ...players], { boxSize: 4 });
    return { id: (await entrantOf(club, twoBoxes, member)).id, body: { box: 2, boxCount: 2 } };
  }),
  accessCase(api.withdrawEntrant, SUBSCRIBED_ADMINS, async ({ club, box, participant }) => ({
    id: (await entrantOf(club, box, participant)).id,
  })),
];
