import { NIL, v4, v5 } from 'uuid';

/**
 * The id for a row that a request creates. Each copy of the request gives the same one, so that it
 * is created once. `scope` says whose request it is, so no sender can arrive at another's id.
 */
export function idForDraft(draftId: string | undefined, ...scope: unknown[]): string {
  return draftId ? v5(JSON.stringify([draftId, ...scope]), NIL) : v4();
}
