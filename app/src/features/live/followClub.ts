import { api, HEARTBEAT_MS, Refusal, type Change, type Client } from '@league/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createParser } from 'eventsource-parser';
import { backoffMs } from '../../offline/backoff';
import { useConnection } from '../../offline/connection';

/** Two missed heartbeats. A connection that dies as the signal fades reports no error. */
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

interface Follower {
  onChange: (change: Change) => void;
  /** Anything may have changed unheard, the person's place in the club included. */
  onGap: () => void;
}

/** Holds the club's event stream open while the app is in front. Returns what stops it. */
export function followClub(
  call: Client,
  clubId: string,
  { onChange, onGap }: Follower,
): () => void {
  let current: AbortController | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function listen(attempt: AbortController): Promise<void> {
    const giveUp = (): void => attempt.abort();
    let watchdog = setTimeout(giveUp, SILENCE_MS);
    try {
      const { body } = await call(api.followClub, { id: clubId }, { signal: attempt.signal });
      if (!body || attempt !== current) return;
      failures = 0;
      useConnection.setState({ isStreaming: true });
      onGap();

      const parser = createParser({ onEvent: ({ data }) => onChange(JSON.parse(data) as Change) });
      const decoder = new TextDecoder();
      const reader = body.getReader();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        clearTimeout(watchdog);
        watchdog = setTimeout(giveUp, SILENCE_MS);
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
    } finally {
      clearTimeout(watchdog);
    }
  }

  async function connect(): Promise<void> {
    const attempt = new AbortController();
    current = attempt;
    const failure = await listen(attempt).catch((thrown: unknown) => thrown);
    if (attempt !== current) return;
    const wasStreaming = useConnection.getState().isStreaming;
    disconnect();
    // A read also takes up the quicker polling when it is fetched again.
    if (wasStreaming || failure instanceof Refusal) onGap();
    retry = setTimeout(reconnect, backoffMs(failures++));
  }

  function disconnect(): void {
    current?.abort();
    current = undefined;
    clearTimeout(retry);
    useConnection.setState({ isStreaming: false });
  }

  function reconnect(): void {
    disconnect();
    if (focusManager.isFocused()) void connect();
  }

  const subscriptions = [focusManager.subscribe(reconnect), onlineManager.subscribe(reconnect)];
  reconnect();
  return () => {
    disconnect();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
