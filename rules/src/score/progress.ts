import { gamesToWin, type GameRule, type ScoringRules } from '../sports.ts';
import { isFinished, isInPlay, tieBreakAt, winningScore } from './game.ts';
import type { Game, Side, Tally } from './game.ts';

/** A row of a score form, whose cells may be blank. */
export interface GameEntry {
  a?: number | null;
  b?: number | null;
}

export interface ScoreFault {
  ok: false;
  /** Counted from 1. */
  game: number;
  reason: string;
}

export interface Progress {
  /** Finished games, up to the first fault. */
  won: Tally;
  winner: Side | null;
  fault: ScoreFault | null;
  /** The only fault is that the last game stopped part-way, as at a retirement. */
  stoppedMidGame: boolean;
}

export const HIGHEST_SCORE = 99;

export function withoutEmptyRows<Row extends GameEntry>(games: readonly Row[]): readonly Row[] {
  const length = games.findLastIndex(({ a, b }) => Boolean(a) || Boolean(b)) + 1;
  return length === games.length ? games : games.slice(0, length);
}

/** Plays through a score in order, stopping at the first game that cannot stand. */
export function followScore(rules: ScoringRules, entries: readonly GameEntry[]): Progress {
  const games = withoutEmptyRows(entries);
  const needed = gamesToWin(rules);
  const won = { a: 0, b: 0 };
  let winner: Side | null = null;

  for (const game of games) {
    if (winner) return stop(won, winner, `the match was already won before this ${rules.unit}`);
    if (!isFilledIn(game)) {
      return stop(won, null, `each side needs a whole number from 0 to ${HIGHEST_SCORE}`);
    }
    const rule = ruleFor(rules, won, game);
    if (!isFinished(rule, game)) {
      const isLast = won.a + won.b === games.length - 1;
      return stop(won, null, explain(rules, rule, game), isLast && isInPlay(rule, game));
    }
    if (game.a > game.b) won.a += 1;
    else won.b += 1;
    if (won.a === needed) winner = 'A';
    if (won.b === needed) winner = 'B';
  }
  return { won, winner, fault: null, stoppedMidGame: false };
}

/** A decider is read as a set whenever it could be one, and as a match tie-break otherwise. */
export function ruleFor(rules: ScoringRules, won: Tally, game: Game): GameRule {
  const tieBreak = tieBreakAt(rules, won);
  if (!tieBreak || isFinished(rules.game, game) || isInPlay(rules.game, game)) return rules.game;
  return tieBreak;
}

function stop(won: Tally, winner: Side | null, reason: string, stoppedMidGame = false): Progress {
  return { won, winner, fault: { ok: false, game: won.a + won.b + 1, reason }, stoppedMidGame };
}

function isFilledIn(game: GameEntry): game is Game {
  return isScore(game.a) && isScore(game.b);
}

function isScore(value: GameEntry['a']): boolean {
  return (
    typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= HIGHEST_SCORE
  );
}

function explain(rules: ScoringRules, rule: GameRule, game: Game): string {
  const name = rule === rules.game ? rules.unit : 'match tie-break';
  const high = Math.max(game.a, game.b);
  const low = Math.min(game.a, game.b);
  if (high < rule.target) return `a ${name} is played to ${rule.target}`;
  if (rule.cap && high > rule.cap) return `a ${name} never goes past ${rule.cap}`;
  if (high === low) return `a ${name} can't end level`;
  if (isInPlay(rule, game)) return `a ${name} must be won by two`;
  return `the ${name} would have ended at ${winningScore(rule, low)}–${low}`;
}
