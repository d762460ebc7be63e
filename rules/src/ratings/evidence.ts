import type { Score } from '../score/checkScore.ts';
import type { Tally } from '../score/game.ts';
import { summarise } from '../score/summarise.ts';
import { gamesToWin, scoringRules, type ScoreFormat, type ScoringRules } from '../sports.ts';

// Winning 55% of rallies wins about 62% of tennis games, so a margin in games is 2.5 times as wide.
const GAMES_TO_RALLIES = 0.4;
const RALLIES_IN_A_FULL_MATCH = 72;
const MOST_FOR_A_CLUB_NIGHT = 0.5;

/** Side A's lead, over what a side took on average: in rallies, or as if it were. */
export function marginOf(format: ScoreFormat, score: Score): number {
  const countsRallies = Boolean(format.pointsTotal) || scoringRules(format).unit === 'game';
  return countsRallies
    ? leadIn(score.games)
    : GAMES_TO_RALLIES * leadIn([summarise(format, score).games]);
}

/** How much a match counts. One of the sport's usual length counts 1, and a shorter one less. */
export function weightOf(format: ScoreFormat): number {
  if (format.pointsTotal)
    return Math.min(format.pointsTotal / RALLIES_IN_A_FULL_MATCH, MOST_FOR_A_CLUB_NIGHT);
  const usual = scoringRules({ sport: format.sport, scoring: 'standard' });
  return Math.min(lengthOf(scoringRules(format)) / lengthOf(usual), 1);
}

function leadIn(tallies: readonly Tally[]): number {
  const lead = tallies.reduce((sum, { a, b }) => sum + a - b, 0);
  const total = tallies.reduce((sum, { a, b }) => sum + a + b, 0);
  return (2 * lead) / total;
}

function lengthOf(rules: ScoringRules): number {
  return gamesToWin(rules) * rules.game.target;
}
