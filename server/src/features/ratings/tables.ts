import type { Day, Sport } from '@league/rules';

export interface RatingTables {
  /** One player's skill after one match. Their latest step in a sport is their rating. */
  ratingSteps: {
    matchId: string;
    memberId: string;
    clubId: string;
    sport: Sport;
    /** Which of the match's scores was rated. */
    entryId: string;
    playedOn: Day;
    /** Orders the matches of one day. */
    entryOrder: number;
    levelBefore: number;
    level: number;
    doubt: number;
  };
}

export type StepRow = RatingTables['ratingSteps'];
