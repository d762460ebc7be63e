import type { PaymentState } from '@league/contract';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../db/columns.ts';

export interface SubscriptionTables {
  /** Time that we gave: the trial, or the operator's extension. No payment news takes it away. */
  subscriptionGrants: {
    clubId: string;
    status: 'trialing' | 'active';
    endsAt: Timestamp;
    reminded: Generated<boolean>;
  };
  /** A club as the payment service knows it, with its running subscription as last looked up. */
  customers: {
    id: string;
    /** Null once the club has closed. The row stays until its charges have been stopped. */
    clubId: string | null;
    state: PaymentState | null;
    dueAt: Timestamp | null;
    pricePence: number | null;
    lookupsStarted: Generated<number>;
    lookupStored: Generated<number>;
  };
}
