import type { MatchEventKind, MatchResult, MatchStatus } from '@league/contract';
import type { Day } from '@league/rules';
import type { Generated, Selectable } from 'kysely';
import type { Derived, Json, Timestamp } from '../../db/columns.ts';

/** Times that one side has offered: by which member, and when. */
export interface StoredProposal {
  by: string;
  at: string;
  times: string[];
}

export interface MatchTables {
  matches: {
    id: Generated<string>;
    clubId: string;
    competitionId: string;
    box: Generated<number>;
    /** Which time through the draw this is: 2 for a return leg. */
    cycle: Generated<number>;
    round: number | null;
    /** On a club night. */
    courtNumber: number | null;
    dueOn: Day | null;
    scheduledAt: Timestamp | null;
    proposal: Json<StoredProposal> | null;
    /** How often a time has been agreed, by which a calendar knows the latest. */
    timesAgreed: Generated<number>;
    isChallenge: Generated<boolean>;
    /** The first day on which a challenger may claim a walkover. */
    walkoverFrom: Day | null;
    /** Member ids. */
    sideA: string[];
    sideB: string[];
    players: Derived<string[]>;
    status: Generated<MatchStatus>;
    result: Json<MatchResult> | null;
    playedOn: Derived<Day | null>;
    counterResult: Json<MatchResult> | null;
    disputeReason: string | null;
    autoConfirmAt: Timestamp | null;
    confirmedAt: Timestamp | null;
    confirmedBy: string | null;
    updatedAt: Timestamp;
  };
  matchEvents: {
    id: Generated<string>;
    position: Derived<number>;
    matchId: string;
    /** The phone's id for the entry, by which one that is sent twice is known. */
    entryId: string | null;
    kind: MatchEventKind;
    actorId: string | null;
    result: Json<MatchResult> | null;
    at: Timestamp;
  };
}

export type MatchRow = Selectable<MatchTables['matches']>;
