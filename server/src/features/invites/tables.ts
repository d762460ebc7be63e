import type { Generated } from 'kysely';
import type { Timestamp } from '../../db/columns.ts';

export interface InviteTables {
  invites: {
    id: Generated<string>;
    clubId: string;
    code: string;
    createdBy: string;
    createdAt: Timestamp;
    expiresAt: Timestamp | null;
    revoked: Generated<boolean>;
    uses: Generated<number>;
  };
}
