import { checkScore, isFinished, scoringRules, type Game, type ScoreFormat } from '@league/rules';

/** A number from 0 up to 1. */
export type Random = () => number;

/** Plays a match rally by rally. `edge` is side A's chance of taking each one. */
export function playMatch(format: ScoreFormat, random: Random, edge = 0.5): Game[] {
  const rule = scoringRules(format).game;
  const games: Game[] = [];
  while (!checkScore(format, games).ok) {
    const game = { a: 0, b: 0 };
    while (!isFinished(rule, game)) game[random() < edge ? 'a' : 'b'] += 1;
    games.push(game);
  }
  return games;
}
