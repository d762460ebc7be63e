import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { shareNumber, stopSharingNumber } from './commands.ts';
import { findMyNumber, listContacts } from './queries.ts';

export const contactRoutes = [
  route(api.getMyNumber, async (ctx) => ({ shared: await findMyNumber(ctx) })),
  atomicRoute(api.shareNumber, (ctx, { body }) => shareNumber(ctx, body)),
  atomicRoute(api.stopSharingNumber, stopSharingNumber),
  route(api.listContacts, (ctx, { id }) => listContacts(ctx, id)),
];
