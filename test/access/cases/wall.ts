import { api } from '@league/contract';
import { putOnWall } from '@league/dev/actors/index.ts';
import { accessCase } from '../accessCase.ts';
import { ADMINS, ANYONE, SUBSCRIBED_ADMINS, type Answers } from '../answers.ts';
import { ofBox, type Scene } from '../scene.ts';

const ANYONE_WHILE_SUBSCRIBED: Answers = { ...ANYONE, expiredMember: 404, expiredAdmin: 404 };

async function ofWall({ club, box }: Scene): Promise<{ code: string }> {
  return { code: (await putOnWall(club, box)).code };
}

async function ofBoxOnWall(scene: Scene): Promise<{ id: string }> {
  await ofWall(scene);
  return ofBox(scene);
}

export const cases = [
  accessCase(api.getWallLink, ADMINS, ofBoxOnWall),
  accessCase(api.createWallLink, SUBSCRIBED_ADMINS, ofBox),
  accessCase(api.revokeWallLink, ADMINS, ofBoxOnWall),
  accessCase(api.getWall, ANYONE_WHILE_SUBSCRIBED, ofWall),
  accessCase(api.getWallPage, ANYONE_WHILE_SUBSCRIBED, async (scene) => ({
    ...(await ofWall(scene)),
    page: '2',
  })),
  accessCase(api.followWall, ANYONE_WHILE_SUBSCRIBED, ofWall),
  accessCase(api.getWallScript, ANYONE, () => ({})),
  accessCase(api.getWallStyles, ANYONE, () => ({})),
  accessCase(api.getWallTypeface, ANYONE, () => ({})),
];
