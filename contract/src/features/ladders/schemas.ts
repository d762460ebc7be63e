import type { InferType } from 'yup';
import { day, id, list, record, whole, words } from '../../fields.ts';
import { challengeRuleFields } from '../competitions/houseRules.ts';
import { competitionBrief, type Competition } from '../competitions/schemas.ts';
import { person } from '../members/schemas.ts';

/** How long a move up or down stays on show. */
export const MOVEMENT_DAYS = 7;

const rungFields = {
  /** The entrant's. */
  id: id(),
  members: list(person),
  rung: whole(),
  /** Rungs gained, or lost if negative, in their latest move if that was recent. */
  movement: whole(),
  points: whole(),
  played: whole(),
  won: whole(),
  /** The match of their open challenge, sent or received. */
  challengeId: id().nullable(),
  /** Until the end of this day, they can't challenge or be challenged. */
  awayUntil: day().nullable(),
};

export const rung = record(rungFields);
export type Rung = InferType<typeof rung>;

/** Where the viewer stands on one ladder, and whom they can challenge from there. */
export const foothold = record({
  competition: competitionBrief,
  rules: record(challengeRuleFields),
  mine: rung,
  /** Top first. `whyNot` is null for those who can be challenged now. */
  inReach: list(record({ ...rungFields, whyNot: words().nullable() })),
});
export type Foothold = InferType<typeof foothold>;

/** A ladder of rotating pairs has drawn rounds instead, and ranks by points. */
export function isChallengeLadder({ type, format }: Pick<Competition, 'type' | 'format'>): boolean {
  return type === 'ladder' && format !== 'doublesRotating';
}
