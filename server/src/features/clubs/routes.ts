import { api } from '@league/contract';
import { atomicRoute } from '../../http/route.ts';
import { createClub, editClub } from './commands.ts';

export const clubRoutes = [
  atomicRoute(api.createClub, (ctx, { body }) => createClub(ctx, body)),
  atomicRoute(api.editClub, (ctx, { body }) => editClub(ctx, body)),
];
