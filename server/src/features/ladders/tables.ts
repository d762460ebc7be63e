import type { LadderStep, Side } from '@league/rules';
import type { Derived, Timestamp } from '../../db/columns.ts';

export interface LadderTables {
  openChallenges: { entrantId: string; matchId: string; side: Side };
  /** What happened, in its first order. Who won a challenge is read from its match. */
  ladderSteps: {
    competitionId: string;
    position: Derived<number>;
    kind: LadderStep['kind'];
    entrantId: string;
    rung: number | null;
    opponentId: string | null;
    matchId: string | null;
    at: Timestamp;
  };
}
