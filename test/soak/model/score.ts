export type Side = 'A' | 'B';

export interface Score {
  games: { a: number; b: number }[];
  outcome: string;
  concededBy: Side | null;
}

type Award = Record<'winner' | 'loser', number>;

/** A competition's sport, and any house rules. */
export interface Rules {
  sport: string;
  bestOf?: number | null;
  pointsTable?: { played: Award[]; walkover: Award } | null;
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
export function haulOf({ sport, bestOf, pointsTable }: Rules, score: Score, side: Side): Haul {
  const isWinner = winnerOf(score) === side;
  const part = isWinner ? 'winner' : 'loser';
  const walkover = pointsTable?.walkover ?? { winner: 3, loser: 0 };
  if (score.outcome === 'walkover') return { isWinner, points: walkover[part], games: 0 };

  const [mine, theirs] = side === 'A' ? (['a', 'b'] as const) : (['b', 'a'] as const);
  const taken = score.games.filter((game) => game[mine] > game[theirs]).length;
  const needed = Math.ceil((bestOf ?? (BEST_OF_THREE.includes(sport) ? 3 : 5)) / 2);
  const byLoser = isWinner ? score.games.length - taken : taken;
  const award = pointsTable?.played[byLoser] ?? { winner: needed > 1 ? 5 : 4, loser: 1 + byLoser };
  const given = isWinner ? needed - taken : 0;
  return {
    isWinner,
    points: award[part],
    games: IN_SETS.includes(sport)
      ? score.games.reduce((sum, set) => sum + set[mine], 6 * given)
      : taken + given,
  };
}
