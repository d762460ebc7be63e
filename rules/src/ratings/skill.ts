import { daysBetween, type Day } from '../days.ts';
import type { Tuning } from './tuning.ts';

/** What is known of one player in one sport: the state of a Kalman filter. */
export interface Skill {
  level: number;
  /** The variance of `level`. */
  doubt: number;
  asOf: Day;
}

/** A skill as it stands on `day`, less sure for the time since. Without one, a newcomer's. */
export function skillOn(tuning: Tuning, known: Skill | undefined, day: Day): Skill {
  if (!known) return { level: 0, doubt: tuning.newcomerDoubt, asOf: day };
  if (day <= known.asOf) return known;
  const years = daysBetween(known.asOf, day) / 365;
  return { level: known.level, doubt: known.doubt + tuning.yearlyDoubt * years, asOf: day };
}

/** The level that a player has proved. It foretells results better than the level itself does. */
function provenLevel(tuning: Tuning, { level, doubt }: Skill): number {
  return level - tuning.caution * Math.sqrt(doubt);
}

export function chanceOfWinning(
  tuning: Tuning,
  side: readonly Skill[],
  opponents: readonly Skill[],
  noise: number,
): number {
  const proven = (skill: Skill): number => provenLevel(tuning, skill);
  const gap = mean(side, proven) - mean(opponents, proven);
  return (
    1 / (1 + Math.exp((-tuning.steepness * gap) / Math.sqrt(marginDoubt(side, opponents, noise))))
  );
}

/** One side's skills after a match that it led by `margin`. The least known player moves most. */
export function learn<Known extends Skill>(
  side: readonly Known[],
  opponents: readonly Skill[],
  margin: number,
  noise: number,
): Known[] {
  const surprise = margin - (mean(side, levelOf) - mean(opponents, levelOf));
  const totalDoubt = marginDoubt(side, opponents, noise);
  return side.map((skill) => {
    const gain = skill.doubt / side.length / totalDoubt;
    return {
      ...skill,
      level: skill.level + gain * surprise,
      doubt: skill.doubt * (1 - gain / side.length),
    };
  });
}

/** A pair plays at the mean of its two levels. */
function marginDoubt(side: readonly Skill[], opponents: readonly Skill[], noise: number): number {
  return noise + mean(side, doubtOf) / side.length + mean(opponents, doubtOf) / opponents.length;
}

const levelOf = ({ level }: Skill): number => level;
const doubtOf = ({ doubt }: Skill): number => doubt;

function mean(skills: readonly Skill[], measure: (skill: Skill) => number): number {
  return skills.reduce((sum, skill) => sum + measure(skill), 0) / skills.length;
}
