import type { Day } from '../days.ts';
import type { ScoreFormat } from '../sports.ts';
import type { Result } from '../table/totals.ts';
import { marginOf, weightOf } from './evidence.ts';
import { chanceOfWinning, learn, skillOn, type Skill } from './skill.ts';
import { MATCH_NOISE, tuningOf } from './tuning.ts';

export interface DatedResult extends Result {
  playedOn: Day;
  /** How this match was scored, where that differs within the sport. */
  format?: ScoreFormat;
}

type Fixture = Pick<DatedResult, 'sideA' | 'sideB' | 'playedOn'>;
type Skills = ReadonlyMap<string, Skill>;

/** One player's skill after a match. */
export interface Step extends Skill {
  id: string;
  levelBefore: number;
}

export interface RatedHistory {
  /** For each result, the chance that side A had before it. */
  chances: number[];
  /** For each result, how it moved its players. A walkover or a retirement moves nobody. */
  steps: Step[][];
  /** By player, after the last result. */
  skills: Skills;
}

/** Predicts each result and then learns from it, in the order given, going on from `known`. */
export function rateHistory(
  usualFormat: ScoreFormat,
  results: readonly DatedResult[],
  known: Skills = new Map(),
): RatedHistory {
  const skills = new Map(known);
  const history: RatedHistory = { chances: [], steps: [], skills };

  for (const result of results) {
    const { format = usualFormat, outcome = 'played' } = result;
    const { a, b, noise, chance } = sizeUp(format, result, skills);
    const steps: Step[] = [];
    if (outcome === 'played') {
      const margin = marginOf(format, result);
      steps.push(...learn(a, b, margin, noise), ...learn(b, a, -margin, noise));
    }
    for (const { id, level, doubt, asOf } of steps) skills.set(id, { level, doubt, asOf });
    history.chances.push(chance);
    history.steps.push(steps);
  }
  return history;
}

/** The chance that side A wins a match that is still to be played. */
export function foretell(format: ScoreFormat, fixture: Fixture, skills: Skills): number {
  return sizeUp(format, fixture, skills).chance;
}

function sizeUp(
  format: ScoreFormat,
  { sideA, sideB, playedOn }: Fixture,
  skills: Skills,
): { a: Step[]; b: Step[]; noise: number; chance: number } {
  const tuning = tuningOf(format.sport);
  const before = (id: string): Step => {
    const skill = skillOn(tuning, skills.get(id), playedOn);
    return { ...skill, id, levelBefore: skill.level };
  };
  const [a, b] = [sideA.map(before), sideB.map(before)];
  const noise = MATCH_NOISE / weightOf(format);
  return { a, b, noise, chance: chanceOfWinning(tuning, a, b, noise) };
}
