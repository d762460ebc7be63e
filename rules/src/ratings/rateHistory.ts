import type { Day } from '../days.ts';
import { summarise } from '../score/summarise.ts';
import { scoringRules, type ScoreFormat } from '../sports.ts';
import type { Result } from '../table/totals.ts';
import { chanceOfWinning, learn, skillOn, type Skill } from './skill.ts';
import { tuningOf } from './tuning.ts';

export interface DatedResult extends Result {
  playedOn: Day;
}

export interface RatedHistory {
  /** For each result, the chance that side A had before it. */
  chances: number[];
  /** By player, after the last result. */
  skills: Map<string, Skill>;
}

/** Predicts each result and then learns from it, in the order given. */
export function rateHistory(format: ScoreFormat, results: readonly DatedResult[]): RatedHistory {
  const tuning = tuningOf(format);
  const skills = new Map<string, Skill>();

  const chances = results.map((result) => {
    const skillOf = (id: string): Skill & { id: string } => ({
      ...skillOn(tuning, skills.get(id), result.playedOn),
      id,
    });
    const [a, b] = [result.sideA.map(skillOf), result.sideB.map(skillOf)];
    if ((result.outcome ?? 'played') === 'played') {
      const margin = marginOf(format, result) * tuning.marginScale;
      for (const { id, ...skill } of [...learn(a, b, margin), ...learn(b, a, -margin)])
        skills.set(id, skill);
    }
    return chanceOfWinning(tuning, a, b);
  });
  return { chances, skills };
}

/** Side A's lead in rallies, or in games where only those are recorded. */
function marginOf(format: ScoreFormat, result: Result): number {
  const tallies =
    scoringRules(format).unit === 'set' ? [summarise(format, result).games] : result.games;
  const lead = tallies.reduce((sum, { a, b }) => sum + a - b, 0);
  const total = tallies.reduce((sum, { a, b }) => sum + a + b, 0);
  return (2 * lead) / total;
}
