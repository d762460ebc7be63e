import { api, type Match } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { atomicRoute } from '../../http/route.ts';
import { getMatch } from '../matches/queries.ts';
import { correctResult, enterResult } from './enterResult.ts';
import { confirmResult, disputeResult } from './settleResult.ts';
import { voidResult } from './voidResult.ts';

export const resultRoutes = [
  atomicRoute(api.enterResult, thenShowMatch(enterResult)),
  atomicRoute(api.confirmResult, thenShowMatch(confirmResult)),
  atomicRoute(api.disputeResult, thenShowMatch(disputeResult)),
  atomicRoute(api.correctResult, thenShowMatch(correctResult)),
  atomicRoute(api.voidResult, async (ctx, { id, query }) => {
    await voidResult(ctx, id, query);
    return getMatch(ctx, id);
  }),
];

export function thenShowMatch<Body>(
  command: (ctx: ClubContext, matchId: string, body: Body) => Promise<void>,
) {
  return async (ctx: ClubContext, { id, body }: { id: string; body: Body }): Promise<Match> => {
    await command(ctx, id, body);
    return getMatch(ctx, id);
  };
}
