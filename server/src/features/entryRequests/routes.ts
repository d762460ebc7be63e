import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { askToEnter, cancelEntryRequest } from './asking.ts';
import { decideEntryRequest } from './deciding.ts';
import { getMyEntry, listEntryRequests, listPartners } from './queries.ts';

export const entryRequestRoutes = [
  route(api.getMyEntry, (ctx, { id }) => getMyEntry(ctx, id)),
  route(api.listPartners, (ctx, { id, query }) => listPartners(ctx, id, query)),
  route(api.listEntryRequests, (ctx, { query }) => listEntryRequests(ctx, query)),
  atomicRoute(api.askToEnter, (ctx, { id, body }) => askToEnter(ctx, id, body.partnerId)),
  atomicRoute(api.cancelEntryRequest, (ctx, { id }) => cancelEntryRequest(ctx, id)),
  atomicRoute(api.decideEntryRequest, (ctx, { body }) =>
    decideEntryRequest(ctx, body.requestId, body.decision),
  ),
];
