import type { InferType } from 'yup';
import { day, flag, instant, line, list, record, words } from '../../fields.ts';

export const MOST_PROPOSED_TIMES = 3;

/** A time on the club's own clock, whatever zone the phone is in. */
export const slot = record({
  day: day(),
  time: line(5)
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time like 19:30')
    .required(),
});
export type Slot = InferType<typeof slot>;

const proposedTimes = record({
  proposerName: words(),
  /** Those that are still to come, soonest first. */
  times: list(instant()),
  /** False for the side that proposed them. */
  canAccept: flag(),
});
export type ProposedTimes = InferType<typeof proposedTimes>;

export const arrangement = record({ proposal: proposedTimes.nullable() });
