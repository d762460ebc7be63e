import { api, Refusal, type Client, type RefusalCode } from '@league/contract';
import { backoffMs } from './backoff';
import { onChanceToConnect, useConnection } from './connection';
import type { QueuedResult } from './queuedResult';
import type { ResultQueueStore } from './resultQueue';

/** These say "not now", and nothing against the result itself. */
const PASSING: readonly RefusalCode[] = ['signedOut', 'tooManyTries', 'serverFault', 'unavailable'];

/** Sends each match's queued results in order, and never gives up on one. Returns what stops it. */
export function startSending(
  queue: ResultQueueStore,
  call: Client,
  refresh: () => Promise<void>,
): () => void {
  const { reload, remove, save } = queue.getState();
  let isSending = false;
  let isStopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const unsent = (): QueuedResult[] => queue.getState().unsent;

  async function send(result: QueuedResult): Promise<'accepted' | 'refused' | 'putOff'> {
    // Whoever is signed in by now didn't enter it.
    if (isStopped) return 'putOff';
    try {
      await call(api.enterResult, { id: result.match.id, body: result.entry });
      return 'accepted';
    } catch (failure) {
      if (!(failure instanceof Refusal)) throw failure;
      if (PASSING.includes(failure.code)) return 'putOff';
      await save({ ...result, refusal: { code: failure.code, message: failure.message } });
      void refresh();
      return 'refused';
    }
  }

  /** Resolves to whether every result that it tried is now dealt with. */
  async function sendEach(): Promise<boolean> {
    await reload();
    const accepted: QueuedResult[] = [];
    const heldMatches = new Set<string>();
    for (const result of unsent()) {
      const answer = heldMatches.has(result.match.id) ? 'putOff' : await send(result);
      if (answer === 'putOff') heldMatches.add(result.match.id);
      if (answer === 'accepted') accepted.push(result);
    }
    if (accepted.length > 0) {
      // A result stays until the screens have the server's copy, or its match would look unplayed.
      await refresh();
      if (!useConnection.getState().isReachable) return false;
      for (const result of accepted) await remove(result);
    }
    return heldMatches.size === 0;
  }

  async function sendAll(): Promise<void> {
    isSending = true;
    clearTimeout(retry);
    const isDealtWith = await sendEach().catch(() => false);
    isSending = false;
    if (!isDealtWith) {
      retry = setTimeout(wake, backoffMs(failures++));
      return;
    }
    failures = 0;
    if (unsent().length > 0) wake();
  }

  function wake(): void {
    if (!isSending && !isStopped) void sendAll();
  }

  // An attempt that is failing at this moment then has the shortest wait.
  function startAfresh(): void {
    failures = 0;
    wake();
  }

  const subscriptions = [queue.subscribe(wake), onChanceToConnect(startAfresh)];
  wake();
  return () => {
    isStopped = true;
    clearTimeout(retry);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
