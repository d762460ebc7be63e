import { OUTCOMES, SIDES, TIE_BREAKS } from '@league/rules';
import type { InferType } from 'yup';
import { choice, id, list, record, whole } from '../../fields.ts';
import { entrantFields } from '../entrants/schemas.ts';
import { MATCH_STATUSES } from '../matches/schemas.ts';
import { game } from '../results/schemas.ts';

export const tableRow = record({
  ...entrantFields,
  rank: whole(),
  points: whole(),
  played: whole(),
  won: whole(),
  lost: whole(),
  gamesFor: whole(),
  gamesAgainst: whole(),
  tieBreak: choice(TIE_BREAKS).nullable(),
});
export type TableRow = InferType<typeof tableRow>;

export const table = record({ box: whole(), rows: list(tableRow) });
export type Table = InferType<typeof table>;

/** A match as one cell of a box's grid. The sides are member ids. */
export const gridMatch = record({
  id: id(),
  sideA: list(id()),
  sideB: list(id()),
  status: choice(MATCH_STATUSES),
  confirmed: record({
    outcome: choice(OUTCOMES),
    winner: choice(SIDES).nullable(),
    won: game,
  }).nullable(),
});
export type GridMatch = InferType<typeof gridMatch>;
