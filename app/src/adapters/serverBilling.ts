import { api, type Client } from '@league/contract';
import type { Billing } from '../ports/billing';

export function createServerBilling(call: Client): Billing {
  return {
    getPlan: (id) => call(api.getPlan, { id }),
    purchase: (id) => call(api.startTrial, { id }),
    restore: (id) => call(api.restoreSubscription, { id }),
  };
}
