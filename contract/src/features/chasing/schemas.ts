import type { InferType } from 'yup';
import { day, flag, id, instant, list, record, whole, words } from '../../fields.ts';
import { person } from '../members/schemas.ts';

/** Most pressing first. */
export const REMINDER_KINDS = ['confirmation', 'proposal', 'challenge', 'unplayed'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** A deadline is near once it is this many days away. */
export const NEAR_DEADLINE_DAYS = 5;

/** A player's matches in one competition. */
export const backlog = record({
  id: id(),
  name: words(),
  endDate: day().nullable(),
  total: whole(),
  /** Neither played nor arranged. */
  outstanding: whole(),
  overdue: whole(),
});
export type Backlog = InferType<typeof backlog>;

export const playerBehind = person.shape({
  hasAccount: flag(),
  remindedAt: instant().nullable(),
  backlogs: list(backlog),
});
export type PlayerBehind = InferType<typeof playerBehind>;
