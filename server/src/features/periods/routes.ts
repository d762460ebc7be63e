import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { listAbsentees, restoreAbsentee, sitEntrantOut } from './absentees.ts';
import { closePeriod } from './closePeriod.ts';
import { setPeriodRules, setSittingOut } from './commands.ts';
import { getLooseEnds, listBoxWinners, listPastPeriods } from './queries.ts';

export const periodRoutes = [
  route(api.getLooseEnds, (ctx, { id }) => getLooseEnds(ctx, id)),
  route(api.listPastPeriods, (ctx, { id, query }) => listPastPeriods(ctx, query, id)),
  route(api.listBoxWinners, (ctx, { id, query }) => listBoxWinners(ctx, query, id)),
  route(api.listAbsentees, (ctx, { id, query }) => listAbsentees(ctx, query, id)),
  atomicRoute(api.setPeriodRules, (ctx, { id, body }) => setPeriodRules(ctx, id, body)),
  atomicRoute(api.closePeriod, (ctx, { id }) => closePeriod(ctx, id)),
  atomicRoute(api.setSittingOut, (ctx, { id, body }) => setSittingOut(ctx, id, body.sitsOutNext)),
  atomicRoute(api.sitEntrantOut, (ctx, { id }) => sitEntrantOut(ctx, id)),
  atomicRoute(api.restoreAbsentee, (ctx, { id }) => restoreAbsentee(ctx, id)),
];
