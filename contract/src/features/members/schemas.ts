import type { InferType } from 'yup';
import { choice, flag, id, instant, record, words } from '../../fields.ts';

export const ROLES = ['admin', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const MEMBERSHIP_STATUSES = ['pending', 'active', 'declined', 'removed'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

/** How someone gets out of a club. Its last admin hands it over or, if alone in it, closes it. */
export const DEPARTURES = ['leave', 'handOver', 'close'] as const;
export type Departure = (typeof DEPARTURES)[number];

/** The name left behind by a deleted account. */
export const FORMER_MEMBER = 'Former member';

const personFields = { id: id(), name: words(), photoUrl: words().nullable() };

/** Someone as their club sees them. `id` is their membership's, the id that matches use. */
export const person = record(personFields);
export type Person = InferType<typeof person>;

export const member = record({
  ...personFields,
  role: choice(ROLES),
  hasAccount: flag(),
  joinedAt: instant(),
});
export type Member = InferType<typeof member>;

/** "Asha Patel", or "Asha Patel & Tom Reid". */
export function nameSide(people: readonly Pick<Person, 'name'>[]): string {
  return people.map(({ name }) => name).join(' & ');
}
