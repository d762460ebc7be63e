import type { Match, RefusalCode, ResultEntry } from '@league/contract';
import { array, number, object, string } from 'yup';

export const QUEUE_VERSION = 1;

/** Stored on the phone, so every later release must be able to read it. */
export interface QueuedResult {
  version: typeof QUEUE_VERSION;
  clubId: string;
  queuedAt: number;
  /** Enough to show the result even if the match is gone by the time that it is sent. */
  match: Pick<Match, 'id' | 'competition' | 'sideA' | 'sideB' | 'mySide'>;
  entry: ResultEntry;
  /** Why the server said no. The result then stays until the player dismisses it. */
  refusal: { code: RefusalCode; message: string } | null;
}

// Looser than the contract, so that a field added there doesn't strand what is stored here.
const text = string().required();
const figure = number().required();
const side = array(object({ id: text, name: text }).required()).required();
const stored = object({
  version: figure.oneOf([QUEUE_VERSION]),
  clubId: text,
  queuedAt: figure,
  match: object({
    id: text,
    competition: object({ name: text, sport: text, scoring: text }).required(),
    sideA: side,
    sideB: side,
  }).required(),
  entry: object({
    entryId: text,
    games: array(object({ a: figure, b: figure }).required()).required(),
  }).required(),
  refusal: object({ code: text, message: text }).nullable().defined(),
}).required();

/** Null for an entry that is damaged, or from a later release. */
export function parseQueuedResult(json: string | null): QueuedResult | null {
  try {
    return stored.validateSync(JSON.parse(json ?? ''), { strict: true }) as QueuedResult;
  } catch {
    return null;
  }
}
