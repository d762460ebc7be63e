import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { changeName } from './changeName.ts';
import { deleteAccount } from './deleteAccount.ts';
import { getPlayer, listPlayerMatches } from './queries.ts';

export const profileRoutes = [
  route(api.getPlayer, (ctx, { id }) => getPlayer(ctx, id)),
  route(api.listPlayerMatches, (ctx, { id, query }) => listPlayerMatches(ctx, id, query)),
  atomicRoute(api.changeName, (ctx, { body }) => changeName(ctx, body.displayName)),
  atomicRoute(api.deleteAccount, deleteAccount),
];
