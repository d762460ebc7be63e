import { randomUUID } from 'node:crypto';
import type Koa from 'koa';
import type { Logger } from 'pino';
import type { CrashScene } from '../ports/crashReporter.ts';

export interface RequestState extends CrashScene {
  /** Puts the request's id on every line. */
  log: Logger;
}

/** Logs the route's pattern and never the address, whose path or query can hold a secret. */
export function logRequests(log: Logger): Koa.Middleware<RequestState> {
  return async (http, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    http.state.log = log.child({ requestId });
    http.set('X-Request-Id', requestId);
    await next();
    const { during: route = `${http.method} *`, userId } = http.state;
    const ms = Math.round(performance.now() - startedAt);
    http.state.log.info({ route, status: http.status, ms, userId }, 'request');
  };
}
