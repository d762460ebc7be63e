import { api } from '@league/contract';
import { atomicRoute } from '../../http/route.ts';
import { registerDevice } from './devices.ts';

export const notificationRoutes = [
  atomicRoute(api.registerDevice, (ctx, { body }) => registerDevice(ctx, body.token)),
];
