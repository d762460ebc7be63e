import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { addEntrants } from './addEntrants.ts';
import { seedEntrant, withdrawEntrant } from './commands.ts';
import { moveEntrant } from './moveEntrant.ts';
import { listEntrants } from './queries.ts';

export const entrantRoutes = [
  route(api.listEntrants, (ctx, { id, query }) => listEntrants(ctx, query, id)),
  atomicRoute(api.addEntrants, (ctx, { id, body }) => addEntrants(ctx, id, body.entrants)),
  atomicRoute(api.seedEntrant, (ctx, { id, body }) => seedEntrant(ctx, id, body.seed)),
  atomicRoute(api.moveEntrant, (ctx, { id, body }) => moveEntrant(ctx, id, body)),
  atomicRoute(api.withdrawEntrant, (ctx, { id }) => withdrawEntrant(ctx, ctx.club.id, id)),
];
