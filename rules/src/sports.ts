/** A game, or a set, is won at `target` by two clear, or by one on reaching `cap`. */
export interface GameRule {
  target: number;
  cap?: number;
}

export interface ScoringRules {
  /** What one row of a score is called. The numbers in a set are games; in a game, rallies. */
  unit: 'game' | 'set';
  bestOf: number;
  game: GameRule;
  /** May be played instead of the deciding set. */
  matchTieBreak?: GameRule;
}

export const SCORINGS = ['standard', 'par11', 'par15'] as const;
export type Scoring = (typeof SCORINGS)[number];

const SETS: ScoringRules = {
  unit: 'set',
  bestOf: 3,
  game: { target: 6, cap: 7 },
  matchTieBreak: { target: 10 },
};
const TO_11: ScoringRules = { unit: 'game', bestOf: 5, game: { target: 11 } };
const TO_15: ScoringRules = { unit: 'game', bestOf: 5, game: { target: 15 } };
const TO_15_CAPPED: ScoringRules = { unit: 'game', bestOf: 3, game: { target: 15, cap: 21 } };
const TO_21: ScoringRules = { unit: 'game', bestOf: 3, game: { target: 21, cap: 30 } };

type Variant = readonly [Scoring, ScoringRules];
type Variants = readonly [usual: Variant, ...others: Variant[]];

const VARIANTS = {
  tennis: [['standard', SETS]],
  padel: [['standard', SETS]],
  squash: [
    ['par11', TO_11],
    ['par15', TO_15],
  ],
  racketball: [
    ['par11', TO_11],
    ['par15', TO_15],
  ],
  tableTennis: [['standard', TO_11]],
  badminton: [
    ['standard', TO_21],
    ['par15', TO_15_CAPPED],
  ],
} satisfies Record<string, Variants>;

export type Sport = keyof typeof VARIANTS;
export const SPORTS = Object.keys(VARIANTS) as readonly Sport[];

export const BEST_OF: readonly number[] = [1, 3, 5];

export interface ScoreFormat {
  sport: Sport;
  scoring: Scoring;
  /** The sport's usual length, unless given. */
  bestOf?: number | null;
  /** In place of the sport's games, a match shares out this many points, and can be drawn. */
  pointsTotal?: number | null;
}

/** The ways in which a sport can be scored, the usual one first. */
export function scoringsOf(sport: Sport): Scoring[] {
  return VARIANTS[sport].map(([scoring]) => scoring);
}

export function usualScoring(sport: Sport): Scoring {
  return VARIANTS[sport][0][0];
}

/** "standard" means the sport's usual scoring, so standard squash is PAR 11. */
export function scoringRules({ sport, scoring, bestOf }: ScoreFormat): ScoringRules {
  const variants: Variants = VARIANTS[sport];
  const [, rules] = variants.find(([name]) => name === scoring) ?? variants[0];
  return bestOf ? { ...rules, bestOf } : rules;
}

export function gamesToWin(rules: ScoringRules): number {
  return (rules.bestOf + 1) / 2;
}
