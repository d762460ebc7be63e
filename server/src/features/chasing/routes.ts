import { api } from '@league/contract';
import { route } from '../../http/route.ts';
import { listPlayersBehind } from './playersBehind.ts';
import { getReminders, setReminder } from './preferences.ts';

export const chasingRoutes = [
  route(api.getReminders, getReminders),
  route(api.setReminder, (ctx, { body }) => setReminder(ctx, body)),
  route(api.listPlayersBehind, (ctx, { query }) => listPlayersBehind(ctx, query)),
];
