import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { startTrial } from './commands.ts';
import { getPlan } from './queries.ts';

export const subscriptionRoutes = [
  route(api.getPlan, getPlan),
  atomicRoute(api.startTrial, startTrial),
  route(api.restoreSubscription, ({ club }) => club),
];
