import { PAIRINGS, SPORTS } from '@league/rules';
import { number, type InferType } from 'yup';
import { choice, distinctList, flag, id, line, list, record, whole } from '../../fields.ts';
import { LIMITS } from '../../limits.ts';
import { competition, type Competition } from '../competitions/schemas.ts';
import { match } from '../matches/schemas.ts';
import { person } from '../members/schemas.ts';
import { tableRow } from '../standings/schemas.ts';

export const COURTS = { min: 1, max: 32 } as const;
export const POINTS_TOTAL = { min: 3, max: 64 } as const;
export const MOST_ROUNDS = 60;

/** A night finishes by itself after this long with no play, and then stays on Home for as long. */
export const NIGHT_IDLE_HOURS = 12;

const changeable = {
  name: line(60).required('Give the night a name'),
  pairing: choice(PAIRINGS),
  courts: whole().min(COURTS.min).max(COURTS.max),
  pointsTotal: whole().min(POINTS_TOTAL.min).max(POINTS_TOTAL.max),
};
export const nightChanges = record(changeable);
export type NightChanges = InferType<typeof nightChanges>;

export const nightSettings = record({
  ...changeable,
  sport: choice(SPORTS),
  format: choice(['doublesRotating', 'singles']),
});
export type NightSettings = InferType<typeof nightSettings>;

export const arrivalFields = {
  /** Members, and guests who have come before. */
  memberIds: distinctList(id()).max(LIMITS.entrantsInOneDraw),
  /** Names. One that an earlier guest had means that guest. */
  guests: list(line(40).min(2).required('Give the guest a name')).max(LIMITS.entrantsInOneDraw),
};
export const arrivals = record(arrivalFields);
export type Arrivals = InferType<typeof arrivals>;

export const nightPlayer = person.shape({ isGuest: flag() });
export type NightPlayer = InferType<typeof nightPlayer>;

const nightRow = tableRow.shape({
  /** Points a match, which orders the table. */
  average: number().required(),
  /** How many draws were counted in it, for someone who has played little. */
  madeUp: whole(),
});
export type NightRow = InferType<typeof nightRow>;

export const nightRound = record({
  number: whole(),
  /** In the order of their courts. */
  matches: list(match),
  resting: list(person),
});
export type NightRound = InferType<typeof nightRound>;

export const night = record({
  id: id(),
  competition,
  pairing: choice(PAIRINGS),
  courts: whole(),
  pointsTotal: whole(),
  /** The latest. */
  round: nightRound,
  /** That round has no score yet, and the people or the courts have changed since it was drawn. */
  canRedraw: flag(),
  table: list(nightRow),
});
export type Night = InferType<typeof night>;

export function isNight({ type }: Pick<Competition, 'type'>): boolean {
  return type === 'night';
}

export function sideSizeOf({ format }: Pick<Competition, 'format'>): 1 | 2 {
  return format === 'singles' ? 1 : 2;
}
