import { api } from '@league/contract';
import { route } from '../../http/route.ts';
import { getGrid, getTable } from './queries.ts';

export const standingRoutes = [
  route(api.getTable, (ctx, { id, query }) => getTable(ctx, id, query.box)),
  route(api.getGrid, (ctx, { id, query }) => getGrid(ctx, id, query.box)),
];
