import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { moveToRung, withdrawChallenge } from './commands.ts';
import { getRung, listRungs } from './queries.ts';
import { sendChallenge } from './sendChallenge.ts';

export const ladderRoutes = [
  route(api.listRungs, (ctx, { id, query }) => listRungs(ctx, id, query)),
  route(api.getRung, (ctx, { id, query }) => getRung(ctx, id, query)),
  atomicRoute(api.moveToRung, (ctx, { id, body }) => moveToRung(ctx, id, body.rung)),
  atomicRoute(api.sendChallenge, (ctx, { id, body }) => sendChallenge(ctx, id, body)),
  atomicRoute(api.withdrawChallenge, (ctx, { id }) => withdrawChallenge(ctx, id)),
];
