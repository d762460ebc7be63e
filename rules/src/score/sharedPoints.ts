import type { ScoreCheck } from './checkScore.ts';
import type { Game, Side } from './game.ts';
import type { GameEntry } from './progress.ts';
import type { Summary } from './summarise.ts';

/** The score in which `side` took `points` of the total, and the other side the rest. */
export function shareOf(total: number, side: Side, points: number): Game {
  return side === 'A' ? { a: points, b: total - points } : { a: total - points, b: points };
}

/** Whether `games` is one game that shares out exactly `total` points. */
export function checkShare(total: number, games: readonly GameEntry[]): ScoreCheck {
  const [a, b] = [games[0]?.a ?? NaN, games[0]?.b ?? NaN];
  if (!Number.isInteger(a) || Math.min(a, b) < 0 || a + b !== total)
    return { ok: false, game: 1, reason: `the two sides' points must add up to ${total}` };
  if (games.length > 1) return { ok: false, game: 2, reason: 'the match is a single game' };
  return { ok: true, winner: leaderOf({ a, b }) };
}

export function summariseShare([game]: readonly Game[]): Summary {
  if (!game) throw new RangeError('Only a finished match can be counted');
  return { winner: leaderOf(game), won: game, games: game };
}

function leaderOf({ a, b }: Game): Side | null {
  if (a === b) return null;
  return a > b ? 'A' : 'B';
}
