import type { SubscriptionStatus } from '@league/contract';
import type { Sport } from '@league/rules';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../db/columns.ts';

export interface ClubTables {
  clubs: {
    id: Generated<string>;
    name: string;
    sports: Sport[];
    timeZone: string;
    /** As last set. `presentClub` gives the status that holds now. */
    subscriptionStatus: Generated<SubscriptionStatus>;
    subscriptionUntil: Timestamp | null;
    showsRatings: Generated<boolean>;
    ownerId: string | null;
    createdAt: Timestamp;
  };
}
