import { sql } from 'kysely';
import type { MatchRow } from './tables.ts';

/** Where a match is kept once no box has a place for it: on record, and in no table or draw. */
export const NO_BOX = 0;

export type Playability = Pick<MatchRow, 'status' | 'isChallenge' | 'box'>;

/** A voided fixture can be played again while it is in the draw. A voided challenge can't. */
export function isPlayable({ status, isChallenge, box }: Playability): boolean {
  return status === 'scheduled' || (status === 'void' && !isChallenge && box !== NO_BOX);
}

/** `isPlayable`, of the match aliased `m`. */
export const IS_PLAYABLE = sql<boolean>`(
  m.status = 'scheduled' or (m.status = 'void' and not m.is_challenge and m.box != ${sql.lit(NO_BOX)})
)`;
