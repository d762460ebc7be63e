import { api } from '@league/contract';
import { route } from '../../http/route.ts';
import { getMatch, listDisputes, listHistory, listMatchEvents } from './queries.ts';

export const matchRoutes = [
  route(api.getMatch, async (ctx, { id }) => ({
    match: await getMatch(ctx, id),
    events: await listMatchEvents(ctx, id),
  })),
  route(api.listHistory, (ctx, { id, query }) => listHistory(ctx, id, query)),
  route(api.listDisputes, (ctx, { query }) => listDisputes(ctx, query)),
];
