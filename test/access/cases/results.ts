import { api } from '@league/contract';
import { enter, entryFor } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { SUBSCRIBED_ADMINS, SUBSCRIBED_MEMBERS } from '../answers.ts';
import { STRAIGHT_GAMES } from '../scene.ts';

const PLAYER_OR_ADMIN = { ...SUBSCRIBED_MEMBERS, member: 403 };

export const cases = [
  accessCase(api.enterResult, PLAYER_OR_ADMIN, ({ fixture, participant }) => ({
    id: fixture.id,
    body: entryFor(participant, fixture, STRAIGHT_GAMES),
  })),
  accessCase(api.confirmResult, PLAYER_OR_ADMIN, ({ awaiting }) => ({
    id: awaiting.id,
    body: { entryId: awaiting.result?.entryId },
  })),
  accessCase(
    api.confirmResult,
    { about: "the participant's own entry", ...PLAYER_OR_ADMIN, participant: 403 },
    async ({ fixture, participant }) => ({
      id: (await enter(participant, fixture, STRAIGHT_GAMES)).id,
      body: {},
    }),
  ),
  accessCase(api.disputeResult, { ...PLAYER_OR_ADMIN, admin: 403 }, ({ awaiting }) => ({
    id: awaiting.id,
    body: { entryId: awaiting.result?.entryId, reason: 'I won' },
  })),
  accessCase(api.correctResult, SUBSCRIBED_ADMINS, ({ confirmed, participant }) => ({
    id: confirmed.id,
    body: entryFor(participant, confirmed, '11-9 11-9 11-9'),
  })),
  accessCase(api.voidResult, SUBSCRIBED_ADMINS, ({ confirmed }) => ({
    id: confirmed.id,
    query: { entryId: confirmed.result?.entryId },
  })),
];
