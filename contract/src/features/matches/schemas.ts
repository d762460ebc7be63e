import { SIDES } from '@league/rules';
import type { InferType } from 'yup';
import { choice, day, flag, id, instant, list, record, whole, words } from '../../fields.ts';
import { arrangement } from '../arranging/schemas.ts';
import { competitionBrief } from '../competitions/schemas.ts';
import { person } from '../members/schemas.ts';
import { matchResult } from '../results/schemas.ts';

export const MATCH_STATUSES = [
  'scheduled',
  'awaitingConfirmation',
  'confirmed',
  'disputed',
  'void',
] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

const MATCH_EVENT_KINDS = [
  'entered',
  'edited',
  'agreed',
  'confirmed',
  'disputed',
  'corrected',
  'voided',
  'withdrawn',
] as const;
export type MatchEventKind = (typeof MATCH_EVENT_KINDS)[number];

export const match = record({
  id: id(),
  competition: competitionBrief,
  box: whole(),
  round: whole().nullable(),
  dueOn: day().nullable(),
  scheduledAt: instant().nullable(),
  /** Set for its players, while it is still to be played. */
  arrangement: arrangement.nullable(),
  isChallenge: flag(),
  /** Set while a challenge is still to be played. Its challenger is side A. */
  challenge: record({
    walkoverFrom: day(),
    canWithdraw: flag(),
    canClaimWalkover: flag(),
  }).nullable(),
  sideA: list(person),
  sideB: list(person),
  status: choice(MATCH_STATUSES),
  result: matchResult.nullable(),
  /** The other side's different score, while the two are in dispute. */
  counterResult: matchResult.nullable(),
  /** Shown only to the players and to admins. */
  disputeReason: words().nullable(),
  autoConfirmAt: instant().nullable(),
  mySide: choice(SIDES).nullable(),
  can: record({ enter: flag(), confirm: flag(), dispute: flag(), correct: flag() }),
});
export type Match = InferType<typeof match>;

export const matchEvent = record({
  id: id(),
  kind: choice(MATCH_EVENT_KINDS),
  /** Null when the server did it by itself. */
  actorName: words().nullable(),
  result: matchResult.nullable(),
  at: instant(),
});
export type MatchEvent = InferType<typeof matchEvent>;
