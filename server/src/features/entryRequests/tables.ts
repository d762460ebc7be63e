import type { Generated } from 'kysely';
import type { Timestamp } from '../../db/columns.ts';

export interface EntryRequestTables {
  entryRequests: {
    id: Generated<string>;
    clubId: string;
    seriesId: string;
    /** Whoever asked, then any partner. */
    memberIds: string[];
    /** An approved request is kept until the next period starts. */
    isApproved: Generated<boolean>;
    askedAt: Timestamp;
  };
}
