import { SPORTS } from '@league/rules';
import type { InferType } from 'yup';
import { choice, list, record, whole } from '../../fields.ts';
import { person, ROLES } from '../members/schemas.ts';

/** Confirmed matches in one sport. */
const sportRecord = record({
  sport: choice(SPORTS),
  played: whole(),
  won: whole(),
  drawn: whole(),
});
export type SportRecord = InferType<typeof sportRecord>;

export const playerProfile = person.shape({
  /** `left` keeps their name. `deleted` is a deleted account, and reads "Former member". */
  standing: choice([...ROLES, 'guest', 'left', 'deleted']),
  /** The sports that they have played or are entered for, most played first. */
  sports: list(sportRecord),
});
export type PlayerProfile = InferType<typeof playerProfile>;
