import type { GameRule } from '../sports.ts';
import { winningScore } from './game.ts';

export interface LikelyScore {
  winning: number;
  losing: number;
}

const MOST_KEYS = 12;

/** The legal scores that a pad offers: the closest dozen, up to a short spell of extra points. */
export function likelyScores(rule: GameRule): LikelyScore[] {
  return Array.from({ length: rule.target + 1 }, (_, losing) => ({
    winning: winningScore(rule, losing),
    losing,
  })).slice(-MOST_KEYS);
}
