import type { Endpoint } from '@league/contract';
import type { Call, RawRequest } from '../send.ts';

/**
 * `refused` must get a 4xx and `harmless` may be ignored instead: neither may change anything.
 * `odd` may be valid, so it is held only to what every reply is.
 */
export type Demand = 'refused' | 'harmless' | 'odd';

export interface BadRequest {
  kind: string;
  demand: Demand;
  request: RawRequest;
  /** The field that its refusal must name. */
  field?: string;
}

/** A request that works, to be spoilt in one way at a time. */
export interface Original {
  endpoint: Endpoint;
  call: Call;
  toRequest: (call: Call) => RawRequest;
  seed: number;
}

/** Text to send in place of a value, by kind. */
export interface Spoiler {
  kind: string;
  demand: Demand;
  text: string;
}

export function spoilers(kind: string, demand: Demand, texts: readonly string[]): Spoiler[] {
  return texts.map((text) => ({ kind, demand, text }));
}
