import type { RefusalCode } from '@league/contract';
import type { Club } from '../club/club.ts';
import type { Chance } from '../rig/chance.ts';

/** One thing that someone in a club does. */
export interface Operation {
  name: string;
  /** How often it is chosen, against the others. A whole number. */
  weight: number;
  /** What the server may fairly answer when someone else got there first. */
  refusals: readonly RefusalCode[];
  /** Returns nothing if the club has no occasion for it now. */
  start: (club: Club, chance: Chance) => Promise<unknown> | undefined;
}

/** The match has moved on, its result is now the other side's, or it or the caller has gone. */
export const OVERTAKEN: readonly RefusalCode[] = ['conflict', 'forbidden', 'notFound'];
