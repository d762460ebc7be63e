import type { InferType } from 'yup';
import { flag, id, list, record, words } from '../../fields.ts';
import { person } from '../members/schemas.ts';

export const ENTRY_DECISIONS = ['now', 'nextPeriod', 'decline'] as const;
export type EntryDecision = (typeof ENTRY_DECISIONS)[number];

export const entryRequest = record({
  id: id(),
  members: list(person),
  competitionName: words(),
  /** Whether there is a period under way that they could wait out. */
  canWait: flag(),
});
export type EntryRequest = InferType<typeof entryRequest>;

/** How the viewer stands with a competition, and what they may do about it. */
export const myEntry = record({
  request: record({ members: list(person), isApproved: flag() }).nullable(),
  isSittingOut: flag(),
  sitsOutNext: flag(),
  can: record({ ask: flag(), sitOut: flag() }),
});
export type MyEntry = InferType<typeof myEntry>;
