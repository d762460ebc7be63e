import { isNight } from '@league/contract';
import type { Pairing } from '@league/rules';
import type { CompetitionRow } from '../competitions/tables.ts';

export interface NightTables {
  /** Who was here for a round and sat it out. */
  nightRests: { clubId: string; competitionId: string; round: number; memberId: string };
}

/** The columns of a competition that a club night has, and no other type. */
export interface NightColumns {
  pairing: Pairing;
  courts: number;
  pointsTotal: number;
}

export type NightCompetition = CompetitionRow & NightColumns;

export function isNightCompetition(competition: CompetitionRow): competition is NightCompetition {
  return isNight(competition);
}
