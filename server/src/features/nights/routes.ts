import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { addArrivals, changeNight, startNight } from './commands.ts';
import { getLastNight, listNightPlayers } from './players.ts';
import { getNight, readRound } from './queries.ts';
import { drawRound, redrawRound } from './rounds.ts';

export const nightRoutes = [
  route(api.getLastNight, getLastNight),
  route(api.listNightPlayers, (ctx, { query }) => listNightPlayers(ctx, query)),
  route(api.getNight, (ctx, { id }) => getNight(ctx, id)),
  route(api.getRound, async (ctx, { id, query }) => (await readRound(ctx, id, query.round)).round),
  atomicRoute(api.startNight, async (ctx, { body }) => getNight(ctx, await startNight(ctx, body))),
  atomicRoute(api.changeNight, (ctx, { id, body }) => changeNight(ctx, id, body)),
  atomicRoute(api.addArrivals, (ctx, { id, body }) => addArrivals(ctx, id, body)),
  atomicRoute(api.drawRound, (ctx, { id, body }) => drawRound(ctx, id, body.round)),
  atomicRoute(api.redrawRound, (ctx, { id, body }) => redrawRound(ctx, id, body.round)),
];
