import { api, type Body } from '@league/contract';
import { PASSWORD, takeCode } from '@league/dev/actors/index.ts';
import { emailCode } from '@league/server/features/accounts/jobs.ts';
import { accessCase } from '../accessCase.ts';
import { ANYONE, SIGNED_IN } from '../answers.ts';
import type { Scene } from '../scene.ts';

async function emailedCode(
  { world, member: { call, email } }: Scene,
  purpose: Body<typeof api.requestCode>['purpose'],
): Promise<Body<typeof api.enterCode>> {
  const { codeId } = await call(api.requestCode, { body: { email, purpose } });
  await emailCode.run(world.server.context(), { codeId });
  return { codeId, code: await takeCode(world, email) };
}

export const cases = [
  accessCase(api.signUp, ANYONE, () => ({
    body: { displayName: 'Nia Ford', email: 'nia@example.com', password: PASSWORD },
  })),
  accessCase(api.requestCode, ANYONE, ({ member }) => ({
    body: { email: member.email, purpose: 'signIn' },
  })),
  accessCase(api.enterCode, ANYONE, async (scene) => ({
    body: await emailedCode(scene, 'signIn'),
  })),
  accessCase(api.signIn, ANYONE, ({ member }) => ({
    body: { email: member.email, password: PASSWORD },
  })),
  accessCase(api.resetPassword, ANYONE, async (scene) => ({
    body: { ...(await emailedCode(scene, 'resetPassword')), password: 'lob-boast-nick' },
  })),
  accessCase(api.signOut, SIGNED_IN, () => ({})),
  accessCase(api.getAccount, SIGNED_IN, () => ({})),
];
