import type { Sport } from '@league/rules';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../db/columns.ts';

export interface AnnouncementTables {
  announcements: {
    id: Generated<string>;
    clubId: string;
    authorId: string;
    /** Chosen by the app, so that a post sent twice is one announcement. */
    draftId: string;
    title: string;
    body: string;
    targetSports: Sport[];
    createdAt: Timestamp;
    editedAt: Timestamp | null;
  };
}
