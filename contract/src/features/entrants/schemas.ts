import { number, type InferType } from 'yup';
import { flag, id, list, record, whole } from '../../fields.ts';
import { LIMITS } from '../../limits.ts';
import { person } from '../members/schemas.ts';
import { proposal } from '../periods/schemas.ts';

export const entrantFields = {
  id: id(),
  /** One player, or a fixed pair. */
  members: list(person),
  /** Counted from 1. A competition that is not a box league is all box 1. */
  box: whole(),
  withdrawn: flag(),
};

export const entrant = record({ ...entrantFields, seed: whole(), proposal: proposal.nullable() });
export type Entrant = InferType<typeof entrant>;

/** Without `box`, a read is of the viewer's own box, or of the first. */
export const boxQuery = { box: number().integer().min(1).max(LIMITS.entrants) };
