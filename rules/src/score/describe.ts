import type { ScoreFormat } from '../sports.ts';
import type { Score } from './checkScore.ts';
import type { Game, Side } from './game.ts';
import { summarise } from './summarise.ts';

/** What follows "won", "drew" or "lost": "3–1", "by walkover" or "by retirement". */
export function describeMargin(format: ScoreFormat, score: Score): string {
  if (score.outcome === 'walkover') return 'by walkover';
  if (score.outcome === 'retired') return 'by retirement';
  const { won, winner } = summarise(format, score);
  return describeGames([won], winner ?? 'A');
}

/** "11–5, 9–11, 11–7", with the figures of `side` first. */
export function describeGames(games: readonly Game[], side: Side): string {
  return games.map(({ a, b }) => (side === 'A' ? `${a}–${b}` : `${b}–${a}`)).join(', ');
}
