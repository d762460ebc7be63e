import { hash } from 'node:crypto';
import { Refusal } from '@league/contract';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

export interface Throttle {
  name: string;
  tries: number;
  perMinutes: number;
}

/** These take their own connection, so call them before a transaction and never inside one. */
export interface Throttles {
  /** Counts a try by `who`, and refuses one too many. */
  count: (throttle: Throttle, who: string) => Promise<void>;
  forget: (throttle: Throttle, who: string) => Promise<void>;
}

export function createThrottles(pool: pg.Pool): Throttles {
  const limiters = new Map<Throttle, RateLimiterPostgres>();

  function limiterFor(throttle: Throttle): RateLimiterPostgres {
    const limiter =
      limiters.get(throttle) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'throttles',
        tableCreated: true,
        keyPrefix: throttle.name,
        points: throttle.tries,
        duration: throttle.perMinutes * 60,
      });
    limiters.set(throttle, limiter);
    return limiter;
  }

  return {
    async count(throttle, who) {
      try {
        await limiterFor(throttle).consume(hash('sha256', who));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const wait = describeWait(Math.ceil(rejection.msBeforeNext / 60_000));
        throw new Refusal('tooManyTries', `Too many tries. Try again in ${wait}`);
      }
    },
    async forget(throttle, who) {
      await limiterFor(throttle).delete(hash('sha256', who));
    },
  };
}

function describeWait(minutes: number): string {
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}
