import { Refusal, REFUSAL_STATUSES } from '@league/contract';
import type Koa from 'koa';
import type { Services } from '../context.ts';
import type { CrashScene } from '../ports/crashReporter.ts';

/** Gives every failure the contract's shape. Only a `Refusal` has words meant for the caller. */
export function answerFailures({ log, ports }: Services): Koa.Middleware<CrashScene> {
  return async (http, next) => {
    try {
      await next();
    } catch (error) {
      const isRefusal = error instanceof Refusal;
      if (!isRefusal) {
        log.error({ err: error }, 'request failed');
        ports.crashReporter?.report(error, http.state);
      }
      const { code, message, fields } = isRefusal
        ? error
        : new Refusal('serverFault', 'Something went wrong on our side. Try again');
      http.status = REFUSAL_STATUSES[code];
      http.body = { error: { code, message, fields } };
    }
  };
}
