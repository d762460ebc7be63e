import type { Competition, CompetitionSettings, Match } from '@league/contract';
import { fixtureBetween, startCompetition } from '@league/dev/actors/index.ts';
import type { Player, StagedClub } from '@league/dev/actors/index.ts';
import type { World } from './world.ts';

interface SmallBox {
  club: StagedClub;
  admin: Player;
  asha: Player;
  ben: Player;
  competition: Competition;
  /** Between Asha and Ben. */
  match: Match;
}

/** A live box of Asha, Ben and any `others`. */
export async function smallBox(
  world: World,
  settings?: Partial<CompetitionSettings>,
  others: string[] = [],
): Promise<SmallBox> {
  const club = await world.club(['Asha', 'Ben', ...others]);
  const [asha, ben] = club.players as [Player, Player];
  const competition = await startCompetition(club, club.players, settings);
  const match = await fixtureBetween(competition, asha, ben);
  return { club, admin: club.admin, asha, ben, competition, match };
}
