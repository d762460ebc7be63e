import type { RatingTrend, SportForm } from '@league/contract';
import { count, dotted } from '../../ui';

/** "+12" or "−7". */
export function signed(change: number): string {
  return change < 0 ? `−${-change}` : `+${change}`;
}

/** "up 12", "down 7" or "no change". */
export function describeChange(change: number): string {
  if (change === 0) return 'no change';
  return `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}

/** What the chart shows, for someone who can't see it. */
export function describeTrend({ history, value }: RatingTrend): string {
  const matches = count(history.length - 1, 'match', 'matches');
  return `Rating went from ${history[0] ?? value} to ${value} in ${matches}. Highest ${Math.max(...history)}, lowest ${Math.min(...history)}`;
}

/** The record is the other player's, so their losses are the viewer's wins. */
export function describeHeadToHead({
  won,
  drawn,
  lost,
}: NonNullable<SportForm['againstViewer']>): string {
  const lead = lost > won ? `You lead ${lost}–${won}` : `They lead ${won}–${lost}`;
  return dotted(won === lost ? `Level at ${won}–${lost}` : lead, drawn > 0 && `${drawn} drawn`);
}
