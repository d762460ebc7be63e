import { api } from '@league/contract';
import { route } from '../../http/route.ts';

export const lockRoutes = [
  route(api.setLock, async ({ db, userId }, { body }) => {
    await db.updateTable('users').set(body).where('id', '=', userId).execute();
  }),
];
