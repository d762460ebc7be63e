import type { InferType } from 'yup';
import { choice, list, record, words } from '../../fields.ts';
import { person } from '../members/schemas.ts';

export const CONTACT_WAYS = ['call', 'text', 'whatsApp'] as const;
export type ContactWay = (typeof CONTACT_WAYS)[number];

const sharedNumberFields = {
  /** In international form: "+44 7700 900123". */
  number: words(),
  ways: list(choice(CONTACT_WAYS)),
};

export const sharedNumber = record(sharedNumberFields);
export type SharedNumber = InferType<typeof sharedNumber>;

export const contact = record({ ...sharedNumberFields, person });
export type Contact = InferType<typeof contact>;
