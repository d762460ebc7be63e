import { api, Refusal, type Client, type RefusalCode } from '@league/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { backoffMs } from './backoff';
import { useConnection } from './connection';
import type { QueuedResult, ResultQueueStore } from './resultQueue';

/** These say "not now", and nothing against the result itself. */
const PASSING: readonly RefusalCode[] = ['signedOut', 'tooManyTries', 'serverFault', 'unavailable'];

/** Sends queued results in order, and never gives up on one. Returns what stops it. */
export function startSending(
  queue: ResultQueueStore,
  call: Client,
  refresh: () => Promise<void>,
): () => void {
  let isSending = false;
  let isStopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const next = (): QueuedResult | undefined =>
    isStopped ? undefined : queue.getState().results.find(({ refusal }) => !refusal);

  async function send(result: QueuedResult): Promise<void> {
    try {
      await call(api.enterResult, { id: result.match.id, body: result.entry });
    } catch (failure) {
      if (!(failure instanceof Refusal) || PASSING.includes(failure.code)) throw failure;
      await queue.getState().save({ ...result, refusal: failure.message });
      return refresh();
    }
    // In this order, or the match would show as unplayed for a moment.
    await refresh();
    await queue.getState().remove(result);
  }

  async function sendAll(): Promise<void> {
    if (isSending) return;
    isSending = true;
    clearTimeout(retry);
    try {
      for (let result = next(); result; result = next()) await send(result);
      failures = 0;
    } catch {
      retry = setTimeout(wake, backoffMs(failures++));
    } finally {
      isSending = false;
    }
  }

  function wake(): void {
    void sendAll();
  }

  const subscriptions = [queue, useConnection, onlineManager, focusManager].map((source) =>
    source.subscribe(wake),
  );
  wake();
  return () => {
    isStopped = true;
    clearTimeout(retry);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
