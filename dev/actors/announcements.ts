import { randomUUID } from 'node:crypto';
import { api, type Announcement, type Body } from '@league/contract';
import type { StagedClub } from './clubs.ts';
import type { Actor } from './people.ts';

/** To the whole club, unless `more` says otherwise. */
export function announce(
  { id, admin }: StagedClub,
  title: string,
  more?: Partial<Body<typeof api.postAnnouncement>>,
): Promise<Announcement> {
  return admin.call(api.postAnnouncement, {
    id,
    body: { draftId: randomUUID(), title, body: 'Ask at the desk.', targetSports: [], ...more },
  });
}

/** Turns notifications on for this session, and gives back its phone's token. */
export async function registerPhone(
  actor: Actor,
  token = `ExponentPushToken[${randomUUID()}]`,
): Promise<string> {
  await actor.call(api.registerDevice, { body: { token } });
  return token;
}
