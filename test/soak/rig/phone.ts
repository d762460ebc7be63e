import { setTimeout as wait } from 'node:timers/promises';
import { createClient, Refusal, Unreachable, type Client, type Endpoint } from '@league/contract';
import type { Rig } from './rig.ts';

const DROPPED_SHARE = 0.04;
const LATE_SHARE = 0.03;

/** The app's jittered backoff, with shorter waits. */
export function backOff({ chance }: Rig, failures: number): Promise<void> {
  return wait(Math.min(1000, 200 * 2 ** failures) * (0.5 + chance.random() / 2));
}

/** One try, at either server, as a load balancer would pass it on. */
export function eitherServer(rig: Rig, token: string): Client {
  return async (endpoint, input, options) => {
    const { url } = rig.chance.pick(rig.servers);
    if (!url) throw new Unreachable();
    try {
      return await createClient({ baseUrl: url, getToken: () => token })(endpoint, input, options);
    } catch (failure) {
      const { code } = failure as Refusal;
      if (code === 'serverFault' || (code === 'unavailable' && !rig.isOutageExpected))
        rig.report.found('wrong', `${endpoint.method} ${endpoint.path} answered ${code}`);
      throw failure;
    }
  };
}

/** Whether the server gave no verdict on the request itself. */
export function isPassing(failure: unknown): boolean {
  return failure instanceof Refusal
    ? failure.code === 'unavailable'
    : failure instanceof Unreachable;
}

/**
 * Sends the same request until it has a verdict, as the app's queue does, on a signal that loses
 * some replies. `onServed` sees those too, as the club's other phones would through their streams.
 */
export function resending(
  rig: Rig,
  tryOnce: Client,
  onServed: (endpoint: Endpoint, reply: unknown) => void,
): Client {
  return async (endpoint, input) => {
    const strikes = (share: number, fault: string): boolean => {
      const isStruck = endpoint.method !== 'GET' && rig.isSignalPoor && rig.chance.random() < share;
      if (isStruck) rig.report.injected(fault);
      return isStruck;
    };
    const rival =
      strikes(LATE_SHARE, 'reply late, so two copies raced') &&
      Promise.allSettled([tryOnce(endpoint, input)]);

    for (let failures = 0; ; failures += 1) {
      try {
        const reply = await tryOnce(endpoint, input);
        onServed(endpoint, reply);
        if (!strikes(DROPPED_SHARE, 'reply dropped')) return reply;
      } catch (failure) {
        if (!isPassing(failure)) throw failure;
      } finally {
        await rival;
      }
      await backOff(rig, failures);
    }
  };
}
