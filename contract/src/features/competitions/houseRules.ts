import { BEST_OF, HIGHEST_SCORE, MOST_CHALLENGE } from '@league/rules';
import { list, record, whole } from '../../fields.ts';

export const bestOf = whole().oneOf(BEST_OF);

const points = whole().min(0).max(HIGHEST_SCORE);

const award = record({ winner: points, loser: points }).test(
  'winnerAhead',
  "The loser can't get more than the winner",
  (sent?: { winner: number; loser: number } | null) => !(sent && sent.loser > sent.winner),
);

// One award for each number of games that a loser can have won: 0 to 2 in the longest match.
export const pointsTable = record({ played: list(award).max(3), walkover: award });

export const challengeRuleFields = { reach: whole(), daysToPlay: whole(), rematchDays: whole() };

/** Whatever is left out, or null, is as usual for the sport. */
export const houseRuleFields = {
  bestOf: bestOf.nullable().optional(),
  pointsTable: pointsTable.nullable().optional(),
  reach: whole().min(1).max(MOST_CHALLENGE.reach).optional(),
  daysToPlay: whole().min(1).max(MOST_CHALLENGE.daysToPlay).optional(),
  rematchDays: whole().min(0).max(MOST_CHALLENGE.rematchDays).optional(),
};
