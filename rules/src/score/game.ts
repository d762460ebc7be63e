import { gamesToWin, type GameRule, type ScoringRules } from '../sports.ts';

export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];

/** One game, or one set in tennis and padel. */
export interface Game {
  a: number;
  b: number;
}

/** A count for each side. */
export type Tally = Game;

export function otherSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

/** Where the winner stops when the loser has `losing`: a game ends at the first winning score. */
export function winningScore({ target, cap = Infinity }: GameRule, losing: number): number {
  return Math.min(cap, Math.max(target, losing + 2));
}

export function isFinished(rule: GameRule, { a, b }: Game): boolean {
  return a !== b && Math.max(a, b) === winningScore(rule, Math.min(a, b));
}

export function isInPlay(rule: GameRule, { a, b }: Game): boolean {
  return Math.max(a, b) < winningScore(rule, Math.min(a, b));
}

/** The match tie-break's rule, when the sets won so far allow one. */
export function tieBreakAt(rules: ScoringRules, won: Tally): GameRule | undefined {
  const isDecider = won.a > 0 && won.a === won.b && won.a === gamesToWin(rules) - 1;
  return isDecider ? rules.matchTieBreak : undefined;
}
