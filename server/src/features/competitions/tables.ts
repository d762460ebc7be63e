import type { CompetitionStatus, CompetitionType, Format } from '@league/contract';
import type { Day, Pairing, PointsTable, Scoring, Sport } from '@league/rules';
import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from '../../db/columns.ts';

export interface CompetitionTables {
  competitions: {
    id: Generated<string>;
    clubId: string;
    name: string;
    sport: Sport;
    type: CompetitionType;
    format: Format;
    scoring: Scoring;
    bestOf: number | null;
    pointsTable: PointsTable | null;
    reach: Generated<number>;
    daysToPlay: Generated<number>;
    rematchDays: Generated<number>;
    startDate: Day;
    endDate: Day | null;
    boxSize: number | null;
    /** The draft's boxes came from a list or from the last period, and are not filled afresh. */
    boxesGiven: Generated<boolean>;
    returnLeg: Generated<boolean>;
    cycleCount: Generated<number>;
    pairing: Pairing | null;
    courts: number | null;
    pointsTotal: number | null;
    /** Shared by the periods of one box league. */
    seriesId: Generated<string>;
    period: Generated<number>;
    placesMoved: Generated<number>;
    rollsOver: Generated<boolean>;
    status: Generated<CompetitionStatus>;
    /** Kept by `countEntrants`, so that a list of competitions counts nothing. */
    entrantCount: Generated<number>;
    boxCount: Generated<number>;
    createdAt: Timestamp;
    finishedAt: Timestamp | null;
  };
}

export type CompetitionRow = Selectable<CompetitionTables['competitions']>;
