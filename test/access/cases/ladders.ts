import { randomUUID } from 'node:crypto';
import { api, type Competition } from '@league/contract';
import { challenge, rungOf, startCompetition } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { MEMBERS, SUBSCRIBED_ADMINS, SUBSCRIBED_MEMBERS } from '../answers.ts';
import type { Scene } from '../scene.ts';

/** The opponent is on the top rung, with the participant below. */
function startLadder({ club, players }: Scene): Promise<Competition> {
  return startCompetition(club, players, { type: 'ladder' });
}

async function ofRung(scene: Scene): Promise<{ id: string }> {
  return { id: (await rungOf(await startLadder(scene), scene.participant)).id };
}

export const cases = [
  accessCase(api.listRungs, MEMBERS, async (scene) => ({ id: (await startLadder(scene)).id })),
  accessCase(api.getRung, MEMBERS, ofRung),
  accessCase(api.moveToRung, SUBSCRIBED_ADMINS, async (scene) => ({
    ...(await ofRung(scene)),
    body: { rung: 1 },
  })),
  accessCase(
    api.sendChallenge,
    { ...SUBSCRIBED_MEMBERS, member: 403, admin: 403 },
    async (scene) => {
      const ladder = await startLadder(scene);
      const { id: opponentId } = await rungOf(ladder, scene.opponent);
      const { id: challengerId } = await rungOf(ladder, scene.participant);
      return { id: ladder.id, body: { opponentId, challengerId, draftId: randomUUID() } };
    },
  ),
  accessCase(api.withdrawChallenge, { ...SUBSCRIBED_MEMBERS, member: 403 }, async (scene) => ({
    id: (await challenge(await startLadder(scene), scene.participant, scene.opponent)).id,
  })),
];
