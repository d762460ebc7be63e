import type { Entrant, Played } from './table.ts';

type Row = Record<'points' | 'played' | 'won' | 'average', number> & { id: string };

/** A club night's table, from its players in the order in which they came. */
export function nightTableOf(
  pointsTotal: number,
  entrants: readonly Entrant[],
  matches: readonly Omit<Played, 'rules'>[],
): (Row & { rank: number })[] {
  const draw = pointsTotal / 2;
  const scoresOf = ({ memberIds: [player = ''] }: Entrant): number[] =>
    matches
      .filter(({ sideA, sideB }) => [...sideA, ...sideB].includes(player))
      .flatMap(({ sideA, result }) =>
        result.games.map(({ a, b }) => (sideA.includes(player) ? a : b)),
      );
  const most = Math.max(...entrants.map((entrant) => scoresOf(entrant).length));

  const rows = entrants.map((entrant): Row => {
    const scores = scoresOf(entrant);
    const counted = [...scores];
    while (counted.length * 2 < most) counted.push(draw);
    return {
      id: entrant.id,
      points: sumOf(scores),
      played: scores.length,
      won: scores.filter((score) => score > draw).length,
      average: scores.length > 0 ? sumOf(counted) / counted.length : 0,
    };
  });
  return rows
    .map((row) => ({ ...row, rank: 1 + rows.filter((other) => isAbove(other, row)).length }))
    .sort((one, other) => one.rank - other.rank);
}

function isAbove(one: Row, other: Row): boolean {
  if (one.average !== other.average) return one.average > other.average;
  return other.played === 0 ? one.played > 0 : one.won * other.played > other.won * one.played;
}

function sumOf(scores: number[]): number {
  return scores.reduce((sum, score) => sum + score, 0);
}
