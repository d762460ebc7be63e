import { scoringRules, type ScoreFormat } from '../sports.ts';
import { otherSide, type Game, type Side } from './game.ts';
import { followScore, withoutEmptyRows, type GameEntry, type ScoreFault } from './progress.ts';
import { checkShare } from './sharedPoints.ts';

export const OUTCOMES = ['played', 'walkover', 'retired'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Score<Row extends GameEntry = Game> {
  games: readonly Row[];
  /** "played" unless given. */
  outcome?: Outcome;
  /** The side that gave the walkover or retired. */
  concededBy?: Side | null;
}

/** A draw has no winner. */
export type ScoreCheck = { ok: true; winner: Side | null } | ScoreFault;

/** Whether `games` is exactly one finished match. */
export function checkScore(format: ScoreFormat, games: readonly GameEntry[]): ScoreCheck {
  if (format.pointsTotal) return checkShare(format.pointsTotal, games);
  const { won, winner, fault } = followScore(scoringRules(format), games);
  if (fault) return fault;
  return winner ? { ok: true, winner } : faultAt(won.a + won.b + 1, 'match not finished');
}

/** Like `checkScore`, for a match that may have ended in a walkover or a retirement. */
export function checkOutcome(format: ScoreFormat, score: Score<GameEntry>): ScoreCheck {
  const { games, outcome = 'played', concededBy } = score;
  if (outcome === 'played') return checkScore(format, games);
  if (format.pointsTotal) return faultAt(1, 'only a match that was played out has a score');

  const hasPlay = withoutEmptyRows(games).length > 0;
  if (outcome === 'walkover' && hasPlay) return faultAt(1, 'a walkover has no score');
  if (!concededBy) return faultAt(1, 'say which side conceded');

  const { won, winner, fault, stoppedMidGame } = followScore(scoringRules(format), games);
  if (fault && !stoppedMidGame) return fault;
  if (winner) return faultAt(won.a + won.b, 'this finished the match, so nobody retired');
  return { ok: true, winner: otherSide(concededBy) };
}

/** A fault as a player reads it: "Game 1: a game must be won by two". */
export function describeFault(format: ScoreFormat, fault: ScoreFault): string {
  return `${nameGame(format, fault.game)}: ${fault.reason}`;
}

export function nameGame(format: ScoreFormat, number: number): string {
  return `${scoringRules(format).unit === 'set' ? 'Set' : 'Game'} ${number}`;
}

export function isSameScore(one: Required<Score>, other: Required<Score>): boolean {
  return (
    one.outcome === other.outcome &&
    one.concededBy === other.concededBy &&
    one.games.length === other.games.length &&
    one.games.every(({ a, b }, index) => a === other.games[index]?.a && b === other.games[index].b)
  );
}

function faultAt(game: number, reason: string): ScoreFault {
  return { ok: false, game, reason };
}
