import type { PhotoContext, PhotoStatus, ReportReason } from '@league/contract';
import type { Generated, Selectable } from 'kysely';
import type { Derived, Timestamp } from '../../db/columns.ts';

export interface PhotoTables {
  /** A rejected or removed photo keeps its row, so that a repeated upload can't bring it back. */
  photos: {
    id: Generated<string>;
    clubId: string;
    uploaderId: string;
    uploadId: string;
    matchId: string | null;
    context: Derived<PhotoContext>;
    /** The match, or else the uploader. They have one pending and one approved photo of each. */
    subjectId: Derived<string>;
    url: Derived<string>;
    storageKey: string;
    status: Generated<PhotoStatus>;
    /** Set while it waits for an admin, because it is new or has been reported. */
    queuedAt: Timestamp | null;
    createdAt: Timestamp;
  };
  photoReports: {
    clubId: string;
    photoId: string;
    reporterId: string;
    reason: ReportReason;
    settled: Generated<boolean>;
  };
  hiddenMembers: { clubId: string; viewerId: string; memberId: string };
}

export type PhotoRow = Selectable<PhotoTables['photos']>;

export const STATUSES_WITH_A_FILE: readonly PhotoStatus[] = ['pending', 'approved'];
