import { number, object, string, type InferType } from 'yup';

export const QUEUE_VERSION = 1;

const stored = object({
  version: number().oneOf([QUEUE_VERSION]).required(),
  /** Also the name of its file. */
  uploadId: string().required(),
  clubId: string().required(),
  /** Null for a profile photo. */
  matchId: string().nullable().defined(),
  queuedAt: number().required(),
  /** Why it was given up on. It then stays until the player retries or discards it. */
  failure: string().nullable().defined(),
}).required();

/** Stored on the phone, so every later release must be able to read it. */
export type QueuedPhoto = InferType<typeof stored>;

/** Null for an entry that is damaged, or from a later release. */
export function parseQueuedPhoto(json: string | null): QueuedPhoto | null {
  try {
    return stored.validateSync(JSON.parse(json ?? ''), { strict: true });
  } catch {
    return null;
  }
}
