import { api, DEFAULT_TIME_ZONE, type Slot } from '@league/contract';
import { addDays, dayIn } from '@league/rules';
import { accessCase } from '../accessCase.ts';
import { SUBSCRIBED_MEMBERS } from '../answers.ts';
import type { Scene } from '../scene.ts';

const PLAYERS = { ...SUBSCRIBED_MEMBERS, member: 403, admin: 403 };

function proposal({ world, fixture }: Scene): { id: string; body: { slots: Slot[] } } {
  const day = addDays(dayIn(DEFAULT_TIME_ZONE, world.clock.now()), 2);
  return { id: fixture.id, body: { slots: [{ day, time: '19:30' }] } };
}

/** Of a time that the fixture's other player proposes. */
async function acceptance(scene: Scene): Promise<{ id: string; body: { at: string } }> {
  const match = await scene.players[2]?.call(api.proposeTimes, proposal(scene));
  const at = match?.arrangement?.proposal?.times[0];
  if (!at) throw new Error('No time was proposed');
  return { id: match.id, body: { at } };
}

export const cases = [
  accessCase(api.proposeTimes, PLAYERS, proposal),
  accessCase(api.dropProposedTimes, PLAYERS, async (scene) => ({
    id: (await acceptance(scene)).id,
  })),
  accessCase(api.acceptTime, PLAYERS, acceptance),
  accessCase(api.cancelTime, PLAYERS, async (scene) => ({
    id: (await scene.participant.call(api.acceptTime, await acceptance(scene))).id,
  })),
];
