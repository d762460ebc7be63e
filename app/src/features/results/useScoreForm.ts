import type { ResultEntry } from '@league/contract';
import {
  checkOutcome,
  followScore,
  scoringRules,
  tieBreakAt,
  withoutEmptyRows,
} from '@league/rules';
import type {
  Day,
  Game,
  GameEntry,
  GameRule,
  Outcome,
  ScoreFault,
  ScoreFormat,
  Side,
} from '@league/rules';
import { useCallback, useEffect, useRef } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

export interface ScoreValues {
  games: GameEntry[];
  outcome: Outcome;
  concededBy: Side | null;
  playedOn: Day | null;
}

export type FinishedScore = Omit<ResultEntry, 'entryId'>;

export interface ScoreForm {
  control: Control<ScoreValues>;
  outcome: Outcome;
  /** The games so far, and a blank one while the match needs another. */
  rows: GameEntry[];
  /** How many each side has won so far. */
  won: Game;
  /** The row that the pad fills, with the match tie-break if one may be played there. */
  next: { index: number; tieBreak: GameRule | undefined } | null;
  fault: ScoreFault | null;
  /** Set once there is nothing left to fill in. */
  finished: FinishedScore | null;
  /** The games differ from those that the form opened with. */
  isChanged: boolean;
  setGame: (index: number, game: GameEntry) => void;
  undo: () => void;
}

export function useScoreForm(
  format: ScoreFormat,
  today: Day,
  earlier: ResultEntry | null,
): ScoreForm {
  const rules = scoringRules(format);
  const { control, getValues, setValue } = useForm<ScoreValues>({
    defaultValues: {
      games: Array.from({ length: rules.bestOf }, (_, index) => earlier?.games[index] ?? BLANK),
      outcome: earlier?.outcome ?? 'played',
      concededBy: earlier?.concededBy ?? null,
      playedOn: earlier?.playedOn ?? today,
    },
  });
  const [games, outcome, conceder, playedOn] = useWatch({
    control,
    name: ['games', 'outcome', 'concededBy', 'playedOn'],
  });

  const typed = outcome === 'walkover' ? [] : withoutEmptyRows(games);
  const concededBy = outcome === 'played' ? null : conceder;
  const { won, winner, fault, stoppedMidGame } = followScore(rules, typed);
  const check = checkOutcome(format, { games: typed, outcome, concededBy });
  const index = won.a + won.b;
  const isHalfTyped =
    typed.length === index + 1 && (typed[index]?.a == null || typed[index].b == null);
  const isExcused = (isHalfTyped && !concededBy) || (outcome === 'retired' && stoppedMidGame);
  const lateRetirement = winner && concededBy && !check.ok ? check : null;

  // A blank form that was left open overnight is for today's match.
  const isBlank = !earlier && outcome === 'played' && typed.length === 0;
  const lastDay = useRef(today);
  useEffect(() => {
    if (isBlank && today !== lastDay.current) setValue('playedOn', today);
    lastDay.current = today;
  }, [isBlank, today, setValue]);

  const setGame = useCallback(
    (at: number, game: GameEntry) => {
      const changed = getValues('games').map((other, position) => (position === at ? game : other));
      setValue('games', changed);
    },
    [getValues, setValue],
  );

  return {
    control,
    outcome,
    rows: games.slice(0, Math.max(typed.length, winner ? 0 : index + 1)),
    won,
    next: winner ? null : { index, tieBreak: tieBreakAt(rules, won) },
    fault: isExcused ? null : (fault ?? lateRetirement),
    finished:
      check.ok && playedOn
        ? {
            games: typed.map(({ a, b }) => ({ a: a ?? 0, b: b ?? 0 })),
            outcome,
            concededBy,
            playedOn,
          }
        : null,
    isChanged: games.some(({ a, b }, at) => {
      const before = earlier?.games[at] ?? BLANK;
      return a !== before.a || b !== before.b;
    }),
    setGame,
    undo: () => setGame(typed.length - 1, BLANK),
  };
}

const BLANK: GameEntry = { a: null, b: null };
