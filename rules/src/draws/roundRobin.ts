export interface Fixture {
  sideA: string[];
  sideB: string[];
}

export interface Round {
  matches: Fixture[];
  resting: string[];
}

/**
 * Everyone meets everyone once. Entrants sit in a circle of odd size and play whoever is the same
 * distance from that round's seat on the other side. The one in the seat rests, or plays the
 * entrant left out of the circle. Swapping sides at each step makes them alternate evenly.
 */
export function roundRobin(ids: readonly string[]): Round[] {
  if (ids.length < 2) return [];
  const size = ids.length % 2 === 1 ? ids.length : ids.length - 1;
  const outsider = ids.slice(size);
  const seat = (position: number): string[] => {
    const index = (position + size) % size;
    return ids.slice(index, index + 1);
  };

  return Array.from({ length: size }, (_, round) => {
    const matches: Fixture[] = [];
    if (outsider.length > 0) matches.push(fixture(seat(round), [...outsider], round));
    for (let distance = 1; distance < size / 2; distance += 1) {
      matches.push(fixture(seat(round + distance), seat(round - distance), distance));
    }
    return { matches, resting: outsider.length > 0 ? [] : seat(round) };
  });
}

/** The same rounds with the sides swapped. */
export function returnLeg(rounds: readonly Round[]): Round[] {
  return rounds.map(({ matches, resting }) => ({
    matches: matches.map(({ sideA, sideB }) => ({ sideA: sideB, sideB: sideA })),
    resting,
  }));
}

function fixture(one: string[], other: string[], turn: number): Fixture {
  return turn % 2 === 0 ? { sideA: one, sideB: other } : { sideA: other, sideB: one };
}
