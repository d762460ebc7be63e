import { playersIn } from './meetings.ts';
import type { Fixture } from './roundRobin.ts';

/**
 * Adds `matches` to `rounds`, and to further rounds as needed, so that nobody plays twice in one.
 * Those with most left to play go first, which keeps the rounds few.
 */
export function fillRounds(rounds: readonly Fixture[][], matches: readonly Fixture[]): Fixture[][] {
  const filled = rounds.map((round) => [...round]);
  const unplaced = new Map(matches.map((match) => [match, playersIn(match)]));

  for (let index = 0; unplaced.size > 0; index += 1) {
    const round = (filled[index] ??= []);
    const busy = new Set(round.flatMap(playersIn));
    for (const { match, players } of busiestFirst(unplaced)) {
      if (players.some((id) => busy.has(id))) continue;
      for (const id of players) busy.add(id);
      round.push(match);
      unplaced.delete(match);
    }
  }
  return filled;
}

function busiestFirst(unplaced: Map<Fixture, string[]>): { match: Fixture; players: string[] }[] {
  const left = new Map<string, number>();
  for (const players of unplaced.values()) {
    for (const id of players) left.set(id, (left.get(id) ?? 0) + 1);
  }
  return Array.from(unplaced, ([match, players]) => ({
    match,
    players,
    load: players.reduce((sum, id) => sum + (left.get(id) ?? 0), 0),
  })).sort((one, other) => other.load - one.load);
}
