import type { MembershipStatus, Role } from '@league/contract';
import type { Day } from '@league/rules';
import type { Generated } from 'kysely';
import type { Derived, Timestamp } from '../../db/columns.ts';

/** A guest plays on club nights only. They have no account, so no reply carries this status. */
export type StoredStatus = MembershipStatus | 'guest';

export interface MemberTables {
  /** Matches and entrants point here, so a row that has played is never deleted. */
  memberships: {
    id: Generated<string>;
    clubId: string;
    /** Null for someone with no account. */
    userId: string | null;
    /** Tells a deleted account, whose place nobody may claim, from someone who never had one. */
    accountDeleted: Generated<boolean>;
    /** The name that the club sees. It follows the account's, if there is one. */
    name: string;
    /** The name without case, accents or punctuation, for searching and sorting. */
    searchName: Derived<string>;
    /** The name that an admin first listed them under, by which a later import knows them. */
    listedName: string | null;
    /** For admins only, and only while they are a member with no account. */
    listedEmail: string | null;
    /** Set only once the club has approved the photo. */
    photoUrl: string | null;
    awayUntil: Day | null;
    role: Generated<Role>;
    status: StoredStatus;
    joinedAt: Timestamp;
  };
}
