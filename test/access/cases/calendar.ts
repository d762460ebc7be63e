import { api } from '@league/contract';
import { accessCase } from '../accessCase.ts';
import { always, ANYONE, SIGNED_IN } from '../answers.ts';
import type { Scene } from '../scene.ts';

async function ofFeed({ participant }: Scene): Promise<{ token: string }> {
  const { url } = await participant.call(api.createCalendarLink, {});
  return { token: String(url.split('/').at(-2)) };
}

export const cases = [
  accessCase(api.getCalendarLink, SIGNED_IN, () => ({})),
  accessCase(api.createCalendarLink, SIGNED_IN, () => ({})),
  accessCase(api.revokeCalendarLink, SIGNED_IN, () => ({})),
  accessCase(api.getCalendarFeed, ANYONE, ofFeed),
  accessCase(api.getCalendarFeed, { about: 'once revoked', ...always(404) }, async (scene) => {
    const feed = await ofFeed(scene);
    await scene.participant.call(api.revokeCalendarLink, {});
    return feed;
  }),
];
