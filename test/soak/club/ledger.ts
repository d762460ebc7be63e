import type { Client, Endpoint, Input, Reply } from '@league/contract';
import type { Rig } from '../rig/rig.ts';

interface Sent<E extends Endpoint> {
  userId: string;
  input: Input<E>;
  sentAt: Date;
  /** Missing if it was refused. An earlier copy, whose reply was lost, may still have worked. */
  reply?: Reply<E>;
  answeredAt?: Date;
}

/** Every request that a club's phones sent, and what they were told. Resending adds nothing to it. */
export interface Ledger {
  recording: (userId: string, call: Client) => Client;
  sent: <E extends Endpoint>(endpoint: E) => Sent<E>[];
  acknowledged: <E extends Endpoint>(endpoint: E) => Required<Sent<E>>[];
}

export function createLedger({ clock }: Rig): Ledger {
  const requests: (Omit<Sent<Endpoint>, 'input'> & { endpoint: Endpoint; input: unknown })[] = [];
  const sent = <E extends Endpoint>(endpoint: E): Sent<E>[] =>
    requests.filter((request) => request.endpoint === endpoint) as Sent<E>[];

  return {
    sent,
    acknowledged: <E extends Endpoint>(endpoint: E) =>
      sent(endpoint).filter((request): request is Required<Sent<E>> => 'reply' in request),
    recording: (userId, call) => async (endpoint, input) => {
      const request = { endpoint, userId, input, sentAt: clock.now() };
      requests.push(request);
      const reply = await call(endpoint, input);
      return Object.assign(request, { reply, answeredAt: clock.now() }).reply;
    },
  };
}
