import { api } from '@league/contract';
import { atomicRoute } from '../../http/route.ts';
import { getMatch } from '../matches/queries.ts';
import { thenShowMatch } from '../matches/thenShowMatch.ts';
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
