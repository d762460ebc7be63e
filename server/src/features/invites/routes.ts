import { api } from '@league/contract';
import { inTransaction } from '../../context.ts';
import type { Throttle } from '../../db/throttles.ts';
import { atomicRoute, route, throttledByAddress } from '../../http/route.ts';
import { createInvite, revokeInvite } from './commands.ts';
import { joinClub } from './joinClub.ts';
import { findOpenInvite, listInvites } from './queries.ts';

const CODES_BY_ACCOUNT: Throttle = { name: 'invite-account', tries: 10, perMinutes: 15 };
const CODES_BY_ADDRESS: Throttle = { name: 'invite-address', tries: 500, perMinutes: 15 };
// Counted apart, so that a clubhouse full of people looking leaves each free to join.
const LOOKS_BY_ADDRESS: Throttle = { ...CODES_BY_ADDRESS, name: 'invitation-address' };

export const inviteRoutes = [
  route(api.listInvites, (ctx, { query }) => listInvites(ctx, query)),
  atomicRoute(api.createInvite, (ctx, { body }) => createInvite(ctx, body)),
  atomicRoute(api.revokeInvite, (ctx, { id }) => revokeInvite(ctx, id)),

  ...throttledByAddress(LOOKS_BY_ADDRESS, [
    route(api.getInvitation, async (ctx, { query }) => ({
      clubName: (await findOpenInvite(ctx, query.code))?.clubName ?? null,
    })),
  ]),

  ...throttledByAddress(CODES_BY_ADDRESS, [
    route(api.joinClub, async (ctx, { body }) => {
      await ctx.throttles.count(CODES_BY_ACCOUNT, ctx.userId);
      return inTransaction(ctx, (atomic) => joinClub(atomic, body.code));
    }),
  ]),
];
