import type { Body, Endpoint, Params, Query, Reply } from '@league/contract';
import type Koa from 'koa';
import { inTransaction, type ClubContext, type Context, type UserContext } from '../context.ts';
import type { Throttle } from '../db/throttles.ts';
import { networkOf } from './networkOf.ts';

interface ContextByAccess {
  public: Context;
  user: UserContext;
  member: ClubContext;
  admin: ClubContext;
}

/** The checked input. `http` is for what the contract doesn't carry: headers, files, streams. */
export type Request<E extends Endpoint> = Params<E> & {
  query: Query<E>;
  body: E extends { upload: object } ? Buffer : Body<E>;
  http: Koa.Context;
};

/** A handler whose reply has no fields, or is not JSON, need not return one. */
type Answer<E extends Endpoint> = E extends { produces: string }
  ? unknown
  : keyof Reply<E> extends never
    ? unknown
    : Reply<E>;

type Handler<E extends Endpoint> = (
  ctx: ContextByAccess[E['access']],
  request: Request<E>,
) => Answer<E> | Promise<Answer<E>>;

export interface Route {
  endpoint: Endpoint;
  handle: (ctx: never, request: never) => unknown;
}

/** Serves an endpoint. Session, membership, role, subscription and input are already checked. */
export function route<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  return { endpoint, handle };
}

/** Like `route`, and all that the handler does is committed together or not at all. */
export function atomicRoute<E extends Endpoint>(endpoint: E, handle: Handler<E>): Route {
  return route(endpoint, (ctx, request) =>
    inTransaction(ctx, async (atomic) => handle(atomic, request)),
  );
}

/** Counts calls to all of `routes` together, by the address that they come from. */
export function throttledByAddress(throttle: Throttle, routes: readonly Route[]): Route[] {
  return routes.map(({ endpoint, handle }) => ({
    endpoint,
    async handle(ctx: Context, request: Pick<Request<Endpoint>, 'http'>) {
      await ctx.throttles.count(throttle, networkOf(request.http.ip));
      return handle(ctx as never, request as never);
    },
  }));
}
