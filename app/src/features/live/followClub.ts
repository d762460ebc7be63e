import { api, Refusal, type Change, type Client } from '@league/contract';
import { createParser } from 'eventsource-parser';
import { backoffMs } from '../../offline/backoff';

interface Follower {
  onChange: (change: Change) => void;
  /** Anything may have changed unheard, the person's place in the club included. */
  onGap: () => void;
}

/** Holds the club's event stream open, reconnecting when it drops. Returns what stops it. */
export function followClub(
  call: Client,
  clubId: string,
  { onChange, onGap }: Follower,
): () => void {
  const stopper = new AbortController();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function listen(): Promise<void> {
    const { body } = await call(api.followClub, { id: clubId }, { signal: stopper.signal });
    if (!body) return;
    failures = 0;
    onGap();

    const parser = createParser({ onEvent: ({ data }) => onChange(JSON.parse(data) as Change) });
    const decoder = new TextDecoder();
    const reader = body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    try {
      await listen();
    } catch (failure) {
      if (failure instanceof Refusal) onGap();
    }
    if (!stopper.signal.aborted) retry = setTimeout(() => void connect(), backoffMs(failures++));
  }

  void connect();
  return () => {
    stopper.abort();
    clearTimeout(retry);
  };
}
