import type { Proposal } from '@league/contract';
import type { TieBreak } from '@league/rules';
import type { Generated } from 'kysely';
import type { Json, Timestamp } from '../../db/columns.ts';

export interface EntrantTables {
  entrants: {
    id: Generated<string>;
    clubId: string;
    competitionId: string;
    memberIds: string[];
    seed: number;
    box: Generated<number>;
    withdrawn: Generated<boolean>;
    proposal: Json<Proposal> | null;
    sitsOutNext: Generated<boolean>;
    // From here on, worked out from confirmed matches.
    /** Only on a challenge ladder that has started, where it is the rank too. */
    rung: number | null;
    movement: Generated<number>;
    movedAt: Timestamp | null;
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
