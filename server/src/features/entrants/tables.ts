import type { TieBreak } from '@league/rules';
import type { Generated } from 'kysely';

export interface EntrantTables {
  entrants: {
    id: Generated<string>;
    clubId: string;
    competitionId: string;
    memberIds: string[];
    seed: number;
    box: Generated<number>;
    withdrawn: Generated<boolean>;
    // From here on, written only by `recomputeStandings`.
    rank: Generated<number>;
    tieBreak: TieBreak | null;
    points: Generated<number>;
    played: Generated<number>;
    won: Generated<number>;
    lost: Generated<number>;
    gamesFor: Generated<number>;
    gamesAgainst: Generated<number>;
  };
  entrantMembers: { memberId: string; competitionId: string; clubId: string; entrantId: string };
}
