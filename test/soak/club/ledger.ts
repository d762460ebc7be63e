import type { Client, Endpoint, Input, Reply } from '@league/contract';

interface Sent<E extends Endpoint> {
  userId: string;
  input: Input<E>;
  /** Missing if it was refused. An earlier copy, whose reply was lost, may still have worked. */
  reply?: Reply<E>;
}

/** Every write that a club's phones sent, and what they were told. Resending adds nothing to it. */
export interface Ledger {
  recording: (userId: string, call: Client) => Client;
  sent: <E extends Endpoint>(endpoint: E) => Sent<E>[];
  acknowledged: <E extends Endpoint>(endpoint: E) => Required<Sent<E>>[];
}

export function createLedger(): Ledger {
  const writes: { endpoint: Endpoint; userId: string; input: unknown; reply?: unknown }[] = [];
  const sent = <E extends Endpoint>(endpoint: E): Sent<E>[] =>
    writes.filter((write) => write.endpoint === endpoint) as Sent<E>[];

  return {
    sent,
    acknowledged: <E extends Endpoint>(endpoint: E) =>
      sent(endpoint).filter((write): write is Required<Sent<E>> => 'reply' in write),
    recording: (userId, call) => async (endpoint, input) => {
      const write = { endpoint, userId, input };
      if (endpoint.method !== 'GET') writes.push(write);
      return Object.assign(write, { reply: await call(endpoint, input) }).reply;
    },
  };
}
