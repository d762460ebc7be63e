import type { Skill } from './skill.ts';

const STARTING_RATING = 1500;
const POINTS_A_LEVEL = 500;
// Newcomers who play only each other get under this in five or six singles matches.
const SETTLED_DOUBT = 0.05;

/** A skill as players see it. */
export function ratingOf({ level }: Pick<Skill, 'level'>): number {
  return Math.round(STARTING_RATING + POINTS_A_LEVEL * level);
}

export function isProvisional({ doubt }: Pick<Skill, 'doubt'>): boolean {
  return doubt > SETTLED_DOUBT;
}

/** Highest rated first, a pair by its mean. Those with no rating come last, in the order given. */
export function strongestFirst<Entrant extends { memberIds: readonly string[] }>(
  entrants: readonly Entrant[],
  skills: ReadonlyMap<string, Skill>,
): Entrant[] {
  const isRated = ({ memberIds }: Entrant): boolean => memberIds.some((id) => skills.has(id));
  const levelOf = ({ memberIds }: Entrant): number =>
    memberIds.reduce((sum, id) => sum + (skills.get(id)?.level ?? 0), 0) / memberIds.length;
  return [
    ...entrants.filter(isRated).sort((one, other) => levelOf(other) - levelOf(one)),
    ...entrants.filter((entrant) => !isRated(entrant)),
  ];
}
