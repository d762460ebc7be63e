import { endpoint } from '../../endpoint.ts';
import { nothing, record, whole, words } from '../../fields.ts';
import { LIMITS } from '../../limits.ts';
import { club } from '../clubs/schemas.ts';
import { plan, returnPlace } from './schemas.ts';

export const getPlan = endpoint({
  method: 'GET',
  path: '/clubs/:id/plan',
  access: 'admin',
  summary: 'The plan on offer to this club',
  reply: plan,
  follows: ['club'],
});

export const startTrial = endpoint({
  method: 'POST',
  path: '/clubs/:id/subscription/trial',
  access: 'admin',
  summary: "Starts the club's one free trial",
  reply: club,
  whileInactive: true,
});

export const restoreSubscription = endpoint({
  method: 'POST',
  path: '/clubs/:id/subscription/restore',
  access: 'admin',
  summary: "Looks the club's subscription up again",
  reply: club,
  whileInactive: true,
});

export const openCheckout = endpoint({
  method: 'POST',
  path: '/clubs/:id/subscription/checkout',
  access: 'admin',
  summary: 'Gives a page on which to pay, at the price that was shown',
  body: record({ pricePence: whole(), returnTo: returnPlace }),
  reply: record({ url: words() }),
  whileInactive: true,
});

export const openPortal = endpoint({
  method: 'POST',
  path: '/clubs/:id/subscription/portal',
  access: 'admin',
  summary: 'Gives a page on which to change the card, see invoices or cancel',
  body: record({ returnTo: returnPlace }),
  reply: record({ url: words() }),
  whileInactive: true,
});

export const returnToApp = endpoint({
  method: 'GET',
  path: '/stripe/return',
  access: 'public',
  summary: "Redirects a phone's browser from a payment page to the app",
  produces: 'text/html',
});

export const receiveStripeWebhook = endpoint({
  method: 'POST',
  path: '/stripe/webhook',
  access: 'public',
  summary: 'Takes an event that Stripe has signed',
  upload: { maxBytes: LIMITS.jsonBytes },
  reply: nothing,
});
