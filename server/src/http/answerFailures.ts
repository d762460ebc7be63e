import { Refusal, REFUSAL_STATUSES } from '@league/contract';
import type Koa from 'koa';
import type { Services } from '../context.ts';
import { databaseOutage, isOutage } from '../db/outage.ts';
import type { RequestState } from './logRequests.ts';

/** Gives every failure the contract's shape. Only a `Refusal` has words meant for the caller. */
export function answerFailures({ ports }: Services): Koa.Middleware<RequestState> {
  function toRefusal(error: unknown, { log, ...scene }: RequestState): Refusal {
    if (error instanceof Refusal) return error;
    log.error({ err: error }, 'request failed');
    if (isOutage(error)) return databaseOutage();
    ports.crashReporter?.report(error, scene);
    return new Refusal('serverFault', 'Something went wrong on our side. Try again');
  }

  return async (http, next) => {
    try {
      await next();
    } catch (error) {
      const { code, message, fields } = toRefusal(error, http.state);
      http.status = REFUSAL_STATUSES[code];
      http.body = { error: { code, message, fields } };
    }
  };
}
