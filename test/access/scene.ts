import { api, type Competition, type Match } from '@league/contract';
import { admit, apply, enter, fixtureBetween, play } from '@league/dev/actors/index.ts';
import { startCompetition, type Player, type StagedClub } from '@league/dev/actors/index.ts';
import type { World } from '../support/world.ts';

export const STRAIGHT_GAMES = '11-5 11-6 11-7';

/** A club in mid-season, which every case starts from. */
export interface Scene {
  world: World;
  club: StagedClub;
  admin: Player;
  /** In no competition. */
  member: Player;
  participant: Player;
  opponent: Player;
  /** The four in `box`: the opponent, the participant and two more. */
  players: Player[];
  pending: Player;
  removed: Player;
  /** A live squash box league. */
  box: Competition;
  /** The participant's, and still to be played. */
  fixture: Match;
  /** Entered by the opponent, for the participant to confirm. */
  awaiting: Match;
  /** Won by the participant. */
  confirmed: Match;
}

export async function stageScene(world: World): Promise<Scene> {
  const club = await world.club();
  const join = async (name: string): Promise<Player> => admit(club, await world.person(name));
  const [member, participant, opponent, third, fourth, removed] = await Promise.all([
    join('Mia Lowe'),
    join('Asha Patel'),
    join('Ben Okafor'),
    join('Cara Doyle'),
    join('Dev Shah'),
    join('Rob Hale'),
  ]);
  const { admin } = club;
  // Once an admin, so that neither their membership nor their role may outlast their removal.
  await admin.call(api.setRole, { id: removed.id, body: { role: 'admin' } });
  await admin.call(api.removeMember, { id: removed.id });

  const players = [opponent, participant, third, fourth];
  const box = await startCompetition(club, players);
  const toConfirm = await fixtureBetween(box, opponent, participant);
  return {
    ...{ world, club, admin, member, participant, opponent, players, removed, box },
    pending: await apply(club, await world.person('Pat Quinn')),
    fixture: await fixtureBetween(box, participant, third),
    awaiting: await enter(opponent, toConfirm, STRAIGHT_GAMES),
    confirmed: await play(box, participant, fourth, STRAIGHT_GAMES),
  };
}

export function ofClub({ club }: Scene): { id: string } {
  return { id: club.id };
}

export function ofBox({ box }: Scene): { id: string } {
  return { id: box.id };
}
