import { gamesToWin, scoringRules } from '../sports.ts';
import type { GameRule, ScoreFormat, ScoringRules } from '../sports.ts';
import type { Score } from './checkScore.ts';
import { isFinished, otherSide, winningScore, type Game, type Side, type Tally } from './game.ts';
import { ruleFor } from './progress.ts';
import { summariseShare } from './sharedPoints.ts';

export interface Summary {
  /** Null for a draw. */
  winner: Side | null;
  /** Games won, or sets in tennis and padel: the "3–1" of a result. */
  won: Tally;
  /** What games difference counts: games within sets for tennis and padel, never rallies. */
  games: Tally;
}

const UNPLAYED: Game = { a: 0, b: 0 };

/** Totals a legal score. After a retirement, the winner is given all that they still needed. */
export function summarise(format: ScoreFormat, score: Score): Summary {
  if (format.pointsTotal) return summariseShare(score.games);
  const rules = scoringRules(format);
  const needed = gamesToWin(rules);
  const beneficiary = score.concededBy ? otherSide(score.concededBy) : null;
  const summary: Summary = {
    winner: beneficiary ?? 'A',
    won: { a: 0, b: 0 },
    games: { a: 0, b: 0 },
  };
  if (score.outcome === 'walkover') return summary;

  const { won } = summary;
  while (won.a < needed && won.b < needed) {
    const game = score.games[won.a + won.b] ?? UNPLAYED;
    const rule = ruleFor(rules, won, game);
    if (isFinished(rule, game)) count(summary, rules, rule, game);
    else if (beneficiary) count(summary, rules, rule, finishFor(beneficiary, rule, game));
    else throw new RangeError('Only a finished match can be counted');
  }
  summary.winner = won.a > won.b ? 'A' : 'B';
  return summary;
}

function count({ won, games }: Summary, rules: ScoringRules, rule: GameRule, game: Game): void {
  const a = game.a > game.b ? 1 : 0;
  const holdsGames = rules.unit === 'set' && rule === rules.game;
  won.a += a;
  won.b += 1 - a;
  games.a += holdsGames ? game.a : a;
  games.b += holdsGames ? game.b : 1 - a;
}

function finishFor(side: Side, rule: GameRule, { a, b }: Game): Game {
  return side === 'A' ? { a: winningScore(rule, b), b } : { a, b: winningScore(rule, a) };
}
