import { SPORTS, VERDICTS } from '@league/rules';
import type { InferType } from 'yup';
import { choice, day, flag, id, list, record, whole } from '../../fields.ts';
import { person } from '../members/schemas.ts';

const rating = { value: whole(), isProvisional: flag() };

const ratingTrend = record({
  ...rating,
  /** The day of the first match in `history`. */
  since: day(),
  /** The rating before the latest matches, then after each of them. */
  history: list(whole()),
});
export type RatingTrend = InferType<typeof ratingTrend>;

export const sportForm = record({
  sport: choice(SPORTS),
  /** Null until a match has been played out, and while the club hides ratings. */
  rating: ratingTrend.nullable(),
  /** Oldest first. */
  recent: list(choice(VERDICTS)),
  /** The player's own wins and losses against you. */
  againstViewer: record({ won: whole(), drawn: whole(), lost: whole() }).nullable(),
  bestPartners: list(person.shape({ played: whole(), won: whole() })),
});
export type SportForm = InferType<typeof sportForm>;

export const matchRatings = record({
  /** Side A's chance out of 100, while there is no result and some player has a rating. */
  chanceOfA: whole().nullable(),
  /** Ratings as they stand, or as a confirmed result left them, with its `change`. */
  players: list(record({ memberId: id(), ...rating, change: whole().nullable() })),
});
export type MatchRatings = InferType<typeof matchRatings>;

export const ratingSettings = record({ areShown: flag() });
export type RatingSettings = InferType<typeof ratingSettings>;
