import type { Generated } from 'kysely';
import type { Timestamp } from '../../db/columns.ts';

export type CodePurpose = 'signUp' | 'signIn' | 'resetPassword';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    displayName: string;
    biometricEnabled: Generated<boolean>;
    createdAt: Timestamp;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    deviceName: string | null;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
  emailedCodes: {
    id: Generated<string>;
    email: string;
    purpose: CodePurpose;
    /** Null until the email goes out. */
    codeHash: string | null;
    tries: Generated<number>;
    /** A sign-up waits here, so that no account exists before its email is proved. */
    displayName: string | null;
    passwordHash: string | null;
    expiresAt: Timestamp;
  };
}
