import type { Plan, Subscription } from '@league/contract';

export interface Billing {
  getPlan: (clubId: string) => Promise<Plan>;
  purchase: (clubId: string) => Promise<Subscription>;
  restore: (clubId: string) => Promise<Subscription>;
}
