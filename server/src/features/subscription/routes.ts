import { api, APP_RETURN_LINK } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { startTrial } from './commands.ts';
import { openCheckout, openPortal } from './hostedPages.ts';
import { receiveWebhook } from './jobs.ts';
import { restoreSubscription } from './lookUp.ts';
import { getPlan } from './queries.ts';

export const subscriptionRoutes = [
  route(api.getPlan, getPlan),
  atomicRoute(api.startTrial, startTrial),
  route(api.restoreSubscription, restoreSubscription),
  route(api.openCheckout, (ctx, { body }) => openCheckout(ctx, body)),
  route(api.openPortal, (ctx, { body }) => openPortal(ctx, body.returnTo)),
  route(api.receiveStripeWebhook, (ctx, { body, http }) =>
    receiveWebhook(ctx, body, http.get('Stripe-Signature')),
  ),
  route(api.returnToApp, (_, { http }) => {
    http.redirect(APP_RETURN_LINK);
    return http.body;
  }),
];
