import { endpoint } from '../../endpoint.ts';
import { club } from '../clubs/schemas.ts';
import { plan } from './schemas.ts';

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
