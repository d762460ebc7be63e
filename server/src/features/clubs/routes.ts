import { api } from '@league/contract';
import { atomicRoute } from '../../http/route.ts';
import { lockAsAdmin } from '../members/lastAdmin.ts';
import { closeClub } from './closeClub.ts';
import { createClub, editClub } from './commands.ts';

export const clubRoutes = [
  atomicRoute(api.createClub, (ctx, { body }) => createClub(ctx, body)),
  atomicRoute(api.editClub, (ctx, { body }) => editClub(ctx, body)),
  atomicRoute(api.closeClub, async (ctx) => closeClub(ctx, await lockAsAdmin(ctx))),
];
