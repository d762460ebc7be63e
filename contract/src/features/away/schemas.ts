import { nameWeekday, type Day } from '@league/rules';
import type { InferType } from 'yup';
import { day, record } from '../../fields.ts';

/** So that nobody holds a rung for good by forgetting to come back. */
export const MOST_DAYS_AWAY = 90;

/** `until` is the last day away. */
export const away = record({ until: day().nullable() });
export type Away = InferType<typeof away>;

/** "Away until Sun 14 Mar". */
export function describeAway(until: Day): string {
  return `Away until ${nameWeekday(until)}`;
}
