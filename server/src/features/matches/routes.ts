import { api } from '@league/contract';
import { route } from '../../http/route.ts';
import { getMatch, listDisputes, listHistory, listMatchEvents } from './queries.ts';

export const matchRoutes = [
  route(api.getMatch, async (ctx, { id }) => {
    const [match, events] = await Promise.all([getMatch(ctx, id), listMatchEvents(ctx, {}, id)]);
    return { match, events: events.items.toReversed() };
  }),
  route(api.listMatchEvents, (ctx, { id, query }) => listMatchEvents(ctx, query, id)),
  route(api.listHistory, (ctx, { id, query }) => listHistory(ctx, id, query)),
  route(api.listDisputes, (ctx, { query }) => listDisputes(ctx, query)),
];
