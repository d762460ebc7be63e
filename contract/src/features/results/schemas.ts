import { HIGHEST_SCORE, OUTCOMES, SIDES } from '@league/rules';
import type { InferType } from 'yup';
import { choice, day, id, list, record, whole } from '../../fields.ts';

export const AUTO_CONFIRM_HOURS = 48;

const score = () => whole().min(0).max(HIGHEST_SCORE);
export const game = record({ a: score(), b: score() });

export const resultEntry = record({
  /** Made on the phone. An entry that arrives twice takes effect once. */
  entryId: id(),
  games: list(game).max(9),
  outcome: choice(OUTCOMES).optional(),
  /** The side that gave the walkover or retired. */
  concededBy: choice(SIDES).nullable().optional(),
  /** Today in the club's time zone, unless given. */
  playedOn: day().optional(),
});
export type ResultEntry = InferType<typeof resultEntry>;

export const matchResult = record({
  entryId: id(),
  games: list(game),
  outcome: choice(OUTCOMES),
  concededBy: choice(SIDES).nullable(),
  playedOn: day(),
  /** Null for a draw. */
  winner: choice(SIDES).nullable(),
  /** A member id. */
  enteredBy: id(),
});
export type MatchResult = InferType<typeof matchResult>;
