import { api, type ClubDetails } from '@league/contract';
import { SPORTS } from '@league/rules';
import type { Actor } from './people.ts';

/** `id` is the membership's. */
export interface Player extends Actor {
  id: string;
}

export interface StagedClub {
  id: string;
  admin: Player;
  inviteCode: string;
}

/** A club on its trial, with an open invite. */
export async function foundClub(
  founder: Actor,
  details?: Partial<ClubDetails>,
): Promise<StagedClub> {
  const membership = await founder.call(api.createClub, {
    body: { name: 'Riverside Rackets', sports: [...SPORTS], ...details },
  });
  const { id } = membership.club;
  await founder.call(api.startTrial, { id });
  const { code } = await founder.call(api.createInvite, { id, body: {} });
  return { id, admin: { ...founder, id: membership.id }, inviteCode: code };
}

export async function apply(club: StagedClub, applicant: Actor): Promise<Player> {
  const { id } = await applicant.call(api.joinClub, { body: { code: club.inviteCode } });
  return { ...applicant, id };
}

export async function admit(club: StagedClub, applicant: Actor): Promise<Player> {
  const player = await apply(club, applicant);
  await club.admin.call(api.decideApplicants, {
    id: club.id,
    body: { memberIds: [player.id], decision: 'approve' },
  });
  return player;
}
