import type { Sport } from '../sports.ts';

/** Levels are in units of margin: a lead in points, over the points that a side took on average. */
export interface Tuning {
  /** The variance of a newcomer's level. */
  newcomerDoubt: number;
  /** The variance that a year adds. */
  yearlyDoubt: number;
  /** How many standard deviations under their level a player is rated. */
  caution: number;
  /** How quickly a gap in rating becomes a likely win. */
  steepness: number;
}

/** The variance of a full match's margin. Only its ratio to the others matters. */
export const MATCH_NOISE = 0.06;

// Squash and badminton are fitted to professional results. The rest borrow from squash.
const SQUASH: Tuning = {
  newcomerDoubt: 0.65,
  yearlyDoubt: 0.015,
  caution: 1.6,
  steepness: 1.7,
};

const FITTED: Partial<Record<Sport, Tuning>> = {
  squash: SQUASH,
  badminton: {
    newcomerDoubt: 1,
    yearlyDoubt: 0.006,
    caution: 1.25,
    steepness: 1.2,
  },
};

export function tuningOf(sport: Sport): Tuning {
  return FITTED[sport] ?? SQUASH;
}
