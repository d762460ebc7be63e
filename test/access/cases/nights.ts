import { api, type Night } from '@league/contract';
import { nightOf, startNight } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { ADMINS, MEMBERS, SUBSCRIBED_ADMINS } from '../answers.ts';
import { ofClub, type Scene } from '../scene.ts';

function stageNight({ club, players }: Scene): Promise<Night> {
  return startNight(club, players, { guests: ['Gus Lane'] });
}

async function ofNight(scene: Scene): Promise<{ id: string }> {
  return { id: (await stageNight(scene)).id };
}

export const cases = [
  accessCase(api.getLastNight, ADMINS, (scene) => stageNight(scene).then(() => ofClub(scene))),
  accessCase(api.listNightPlayers, ADMINS, ofClub),
  accessCase(api.startNight, SUBSCRIBED_ADMINS, ({ club, players }) => ({
    id: club.id,
    body: nightOf(players, { guests: ['Gus Lane'] }),
  })),
  accessCase(api.getNight, MEMBERS, ofNight),
  accessCase(api.getRound, MEMBERS, async (scene) => ({
    ...(await ofNight(scene)),
    query: { round: 1 },
  })),
  accessCase(api.changeNight, SUBSCRIBED_ADMINS, async (scene) => ({
    ...(await ofNight(scene)),
    body: { name: 'Friday Social', pairing: 'mexicano', courts: 2, pointsTotal: 32 },
  })),
  accessCase(api.addArrivals, SUBSCRIBED_ADMINS, async (scene) => ({
    ...(await ofNight(scene)),
    body: { memberIds: [scene.member.id], guests: ['Ida West'] },
  })),
  accessCase(api.drawRound, SUBSCRIBED_ADMINS, async (scene) => ({
    ...(await ofNight(scene)),
    body: { round: 2 },
  })),
  accessCase(api.redrawRound, SUBSCRIBED_ADMINS, async (scene) => {
    const { id } = await stageNight(scene);
    await scene.admin.call(api.addArrivals, { id, body: { memberIds: [], guests: ['Ida West'] } });
    return { id, body: { round: 1 } };
  }),
];
