import { api } from '@league/contract';
import { atomicRoute, route, throttledByAddress } from '../../http/route.ts';
import { requestCode } from './codes.ts';
import { enterCode, resetPassword, signIn, signUp } from './commands.ts';
import { getAccount } from './queries.ts';
import { endSession, renewSession } from './sessions.ts';
import { TRIES_FROM_ADDRESS } from './throttles.ts';

export const accountRoutes = [
  ...throttledByAddress(TRIES_FROM_ADDRESS, [
    route(api.signUp, (ctx, { body }) => signUp(ctx, body)),
    route(api.requestCode, (ctx, { body }) => requestCode(ctx, body)),
    route(api.enterCode, (ctx, { body }) => enterCode(ctx, body)),
    route(api.signIn, (ctx, { body }) => signIn(ctx, body)),
    route(api.resetPassword, (ctx, { body }) => resetPassword(ctx, body)),
  ]),

  atomicRoute(api.signOut, (ctx) => endSession(ctx, ctx.sessionId)),

  route(api.getAccount, async (ctx) => {
    const [account] = await Promise.all([getAccount(ctx, ctx.userId), renewSession(ctx)]);
    return account;
  }),
];
