import type { Person } from '@league/contract';

/** The entrants to be, in seeding order: each one player, or a pair that may be half made. */
export type Picks = readonly (readonly Person[])[];

export function pickOf(picks: Picks, { id }: Person): readonly Person[] | undefined {
  return picks.find((pick) => pick.some((person) => person.id === id));
}

export function describePairing(picks: Picks, person: Person): string | undefined {
  const pick = pickOf(picks, person);
  const partner = pick?.find(({ id }) => id !== person.id);
  return pick && (partner ? `With ${partner.name}` : 'Needs a partner');
}

/** Unticks someone, or ticks them: into the first pick that is short of `size`, or else a new one. */
export function withToggled(picks: Picks, person: Person, size: number): Picks {
  if (pickOf(picks, person)) {
    return picks
      .map((pick) => pick.filter(({ id }) => id !== person.id))
      .filter((pick) => pick.length > 0);
  }
  const short = picks.find((pick) => pick.length < size);
  if (!short) return [...picks, [person]];
  return picks.map((pick) => (pick === short ? [...pick, person] : pick));
}

/** Those already ticked keep their places, and the rest follow. */
export function withEveryone(picks: Picks, people: readonly Person[]): Picks {
  const ticked = new Set(picks.flat().map(({ id }) => id));
  return [...picks, ...people.filter(({ id }) => !ticked.has(id)).map((person) => [person])];
}
