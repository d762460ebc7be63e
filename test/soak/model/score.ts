export type Side = 'A' | 'B';

export interface Score {
  games: { a: number; b: number }[];
  outcome: string;
  concededBy: Side | null;
}

/** What one side takes from a match. */
export interface Haul {
  isWinner: boolean;
  points: number;
  games: number;
}

const IN_SETS = ['tennis', 'padel'];
const BEST_OF_THREE = [...IN_SETS, 'badminton'];

export function winnerOf({ games, concededBy }: Score): Side {
  if (concededBy) return concededBy === 'A' ? 'B' : 'A';
  return games.filter(({ a, b }) => a > b).length * 2 > games.length ? 'A' : 'B';
}

/** For the scores that the soak enters: no match tie-breaks, and retirements only between games. */
export function haulOf(sport: string, score: Score, side: Side): Haul {
  const isWinner = winnerOf(score) === side;
  if (score.outcome === 'walkover') return { isWinner, points: isWinner ? 3 : 0, games: 0 };

  const [mine, theirs] = side === 'A' ? (['a', 'b'] as const) : (['b', 'a'] as const);
  const taken = score.games.filter((game) => game[mine] > game[theirs]).length;
  const needed = BEST_OF_THREE.includes(sport) ? 2 : 3;
  const given = isWinner ? needed - taken : 0;
  return {
    isWinner,
    points: isWinner ? 5 : 1 + taken,
    games: IN_SETS.includes(sport)
      ? score.games.reduce((sum, set) => sum + set[mine], 6 * given)
      : taken + given,
  };
}
