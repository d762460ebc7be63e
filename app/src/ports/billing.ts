import type { Plan, Subscription } from '@league/contract';

export interface Billing {
  /** False in a build whose store forbids showing a price or a way to pay. */
  maySell: boolean;
  getPlan: (clubId: string) => Promise<Plan>;
  /** Takes the plan as it was shown: its trial if that is on offer, or else its price. */
  purchase: (clubId: string, plan: Plan, signal: AbortSignal) => Promise<Subscription>;
  restore: (clubId: string) => Promise<Subscription>;
  /** Lets an admin change the card, see invoices or cancel. */
  manage: (clubId: string, signal: AbortSignal) => Promise<Subscription>;
}
