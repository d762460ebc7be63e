import { api, competitionSettings, nameSide } from '@league/contract';
import type { Competition, CompetitionSettings, Entrant } from '@league/contract';
import type { Player, StagedClub } from './clubs.ts';
import { everyPage } from './competitions.ts';
import type { Actor } from './people.ts';

type Identified = Pick<Competition, 'id'>;

export function entrantsOf({ admin }: StagedClub, { id }: Identified): Promise<Entrant[]> {
  return everyPage((cursor) => admin.call(api.listEntrants, { id, query: { cursor } }));
}

/** The player's own entrant, or their pair's. */
export async function entrantOf(
  club: StagedClub,
  competition: Identified,
  player: Player,
): Promise<Entrant> {
  const entrants = await entrantsOf(club, competition);
  const entrant = entrants.find(({ members }) => members.some(({ id }) => id === player.id));
  if (!entrant) throw new Error(`${player.name} is not in this competition`);
  return entrant;
}

export async function withdraw(
  club: StagedClub,
  competition: Identified,
  player: Player,
): Promise<void> {
  const { id } = await entrantOf(club, competition, player);
  await club.admin.call(api.withdrawEntrant, { id });
}

export function changeSettings(
  { admin }: StagedClub,
  competition: Competition,
  changes: Partial<CompetitionSettings>,
): Promise<Competition> {
  const settings = competitionSettings.cast(competition, { stripUnknown: true });
  return admin.call(api.editCompetition, { id: competition.id, body: { ...settings, ...changes } });
}

/** A table as it would be read out: "Asha 5, Ben 2". */
export async function pointsIn(viewer: Actor, { id }: Identified, box?: number): Promise<string> {
  const { rows } = await viewer.call(api.getTable, { id, query: { box } });
  return rows.map(({ members, points }) => `${nameSide(members)} ${points}`).join(', ');
}
