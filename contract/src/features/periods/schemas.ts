import { PLACING_REASONS } from '@league/rules';
import type { InferType } from 'yup';
import { choice, day, flag, id, list, record, whole, words } from '../../fields.ts';
import { person } from '../members/schemas.ts';

export const MOST_PLACES_MOVED = 3;

export const periodRules = record({
  placesMoved: whole().min(1).max(MOST_PLACES_MOVED),
  rollsOver: flag(),
});
export type PeriodRules = InferType<typeof periodRules>;

/** Where closing the last period put an entrant, and why. An admin may have moved them since. */
export const proposal = record({
  box: whole(),
  reason: choice(PLACING_REASONS),
  lastBox: whole().nullable(),
});
export type Proposal = InferType<typeof proposal>;

/** Someone who belongs to a box league, and has no place in this period. */
export const absentee = record({
  id: id(),
  members: list(person),
  reason: choice(['sittingOut', 'idle']),
  /** The box that they would come back to. */
  box: whole(),
});
export type Absentee = InferType<typeof absentee>;

export const pastPeriod = record({
  /** The competition's. */
  id: id(),
  period: whole(),
  startDate: day(),
  endDate: day().nullable(),
  /** Whoever won the top box: more than one, if they could not be split. */
  champions: list(list(person)),
});
export type PastPeriod = InferType<typeof pastPeriod>;

export const boxWinner = record({ id: id(), box: whole(), members: list(person), points: whole() });

/** A period that waits for an admin. */
export const periodTask = record({ id: id(), name: words(), step: choice(['close', 'start']) });
export type PeriodTask = InferType<typeof periodTask>;
