import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { getAway, setAway } from './away.ts';

export const awayRoutes = [
  route(api.getAway, getAway),
  atomicRoute(api.setAway, (ctx, { body }) => setAway(ctx, body)),
];
