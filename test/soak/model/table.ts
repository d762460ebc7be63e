import { haulOf, type Rules, type Score } from './score.ts';

export interface Entrant {
  id: string;
  memberIds: string[];
}

/** A confirmed match. Its sides are member ids. */
export interface Played {
  rules: Rules;
  sideA: string[];
  sideB: string[];
  result: Score;
}

type Figures = Record<'points' | 'played' | 'won' | 'lost' | 'gamesFor' | 'gamesAgainst', number>;

export function figuresOf(entrant: Entrant, matches: readonly Played[]): Figures {
  const figures = { points: 0, played: 0, won: 0, lost: 0, gamesFor: 0, gamesAgainst: 0 };
  for (const { rules, sideA, sideB, result } of matches) {
    if (!isOn([...sideA, ...sideB], entrant)) continue;
    const own = haulOf(rules, result, isOn(sideA, entrant) ? 'A' : 'B');
    const other = haulOf(rules, result, isOn(sideA, entrant) ? 'B' : 'A');
    figures.points += own.points;
    figures.played += 1;
    figures[own.isWinner ? 'won' : 'lost'] += 1;
    figures.gamesFor += own.games;
    figures.gamesAgainst += other.games;
  }
  return figures;
}

/** One box's table, from its entrants in seeding order. */
export function tableOf(
  entrants: readonly Entrant[],
  matches: readonly Played[],
): (Figures & { id: string; rank: number })[] {
  /** How many of `group` are above `entrant` on the matches that are `counted`. */
  function countAbove(
    entrant: Entrant,
    group: readonly Entrant[],
    counted: readonly Played[],
  ): number {
    const own = figuresOf(entrant, counted);
    const leadOf = (other: Entrant): number => {
      const { points, gamesFor, gamesAgainst } = figuresOf(other, counted);
      return points - own.points || gamesFor - gamesAgainst - (own.gamesFor - own.gamesAgainst);
    };
    const above = group.filter((other) => leadOf(other) > 0).length;
    const tied = group.filter((other) => leadOf(other) === 0);
    const meetings = counted.filter(({ sideA, sideB }) =>
      [sideA, sideB].every((side) => tied.some((each) => isOn(side, each))),
    );
    const isStuck = tied.length === group.length && meetings.length === counted.length;
    return isStuck ? 0 : above + countAbove(entrant, tied, meetings);
  }

  return entrants
    .map((entrant) => ({
      id: entrant.id,
      rank: 1 + countAbove(entrant, entrants, matches),
      ...figuresOf(entrant, matches),
    }))
    .sort((one, other) => one.rank - other.rank);
}

function isOn(side: readonly string[], { memberIds }: Entrant): boolean {
  return memberIds.every((id) => side.includes(id));
}
