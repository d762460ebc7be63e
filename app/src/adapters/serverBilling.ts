import { api, type Client, type Subscription } from '@league/contract';
import type { Billing } from '../ports/billing';
import { RETURN_PLACE, visitHostedPage } from './hostedPage';

export function createServerBilling(call: Client): Billing {
  const restore = (id: string): Promise<Subscription> => call(api.restoreSubscription, { id });

  return {
    maySell: process.env.EXPO_PUBLIC_HIDE_PURCHASE !== 'true',
    getPlan: (id) => call(api.getPlan, { id }),
    async purchase(id, { canStartTrial, pricePence }, signal) {
      if (canStartTrial) return call(api.startTrial, { id }, { signal });
      const body = { pricePence, returnTo: RETURN_PLACE };
      await visitHostedPage((await call(api.openCheckout, { id, body }, { signal })).url);
      return restore(id);
    },
    restore,
    async manage(id, signal) {
      const body = { returnTo: RETURN_PLACE };
      await visitHostedPage((await call(api.openPortal, { id, body }, { signal })).url);
      return restore(id);
    },
  };
}
