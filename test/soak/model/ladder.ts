import { winnerOf, type Score } from './score.ts';

export interface Happening {
  kind: string;
  entrantId: string;
  rung: number | null;
  opponentId: string | null;
  /** A challenge's confirmed score as it stands today, if it still has one. */
  result: Score | undefined;
}

/** Entrant ids from the top rung down. */
export function ladderAfter(happenings: readonly Happening[]): string[] {
  let ladder: string[] = [];
  for (const { kind, entrantId, rung, opponentId, result } of happenings) {
    const others = ladder.filter((id) => id !== entrantId);
    if (kind === 'join') ladder = [...ladder, entrantId];
    if (kind === 'leave') ladder = others;
    if (kind === 'move' && rung) ladder = others.toSpliced(rung - 1, 0, entrantId);
    if (kind === 'challenge' && opponentId && result && winnerOf(result) === 'A') {
      const prize = ladder.indexOf(opponentId);
      if (prize < ladder.indexOf(entrantId)) ladder = others.toSpliced(prize, 0, entrantId);
    }
  }
  return ladder;
}
