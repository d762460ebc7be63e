import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { endEverySession, endSession } from '../accounts/sessions.ts';
import { listDevices, nameDevice } from './devices.ts';

export const sessionRoutes = [
  route(api.listDevices, (ctx, { query }) => listDevices(ctx, query)),
  route(api.nameDevice, (ctx, { body }) => nameDevice(ctx, body.name)),
  atomicRoute(api.signOutDevice, (ctx, { id }) => endSession(ctx, id)),
  atomicRoute(api.signOutEverywhere, (ctx) => endEverySession(ctx, ctx.userId)),
];
