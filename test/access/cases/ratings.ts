import { api } from '@league/contract';
import { draftCompetition } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { ADMINS, MEMBERS, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofClub } from '../scene.ts';

export const cases = [
  accessCase(api.getPlayerForm, MEMBERS, ({ participant }) => ({ id: participant.id })),
  accessCase(api.getMatchRatings, MEMBERS, ({ confirmed }) => ({ id: confirmed.id })),
  accessCase(api.seedByRating, SUBSCRIBED_ADMINS, async ({ club, players }) => ({
    id: (await draftCompetition(club, players)).id,
  })),
  accessCase(api.getRatingSettings, ADMINS, ofClub),
  accessCase(api.setRatingSettings, SUBSCRIBED_ADMINS, ({ club }) => ({
    id: club.id,
    body: { areShown: false },
  })),
];
