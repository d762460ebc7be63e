import type { InferType } from 'yup';
import { choice, email, flag, id, instant, line, record, words } from '../../fields.ts';

export const ROLES = ['admin', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const MEMBERSHIP_STATUSES = ['pending', 'active', 'declined', 'removed'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

/** How someone gets out of a club. Its last admin hands it over or, if alone in it, closes it. */
export const DEPARTURES = ['leave', 'handOver', 'close'] as const;
export type Departure = (typeof DEPARTURES)[number];

/** The name left behind by a deleted account. */
export const FORMER_MEMBER = 'Former member';

export const displayName = () => line(40).min(2).required('Enter a name');

const personFields = { id: id(), name: words(), photoUrl: words().nullable() };

/** Someone as their club sees them. `id` is their membership's, the id that matches use. */
export const person = record({
  ...personFields,
  /** Given for the players of a match or a competition. */
  hasAccount: flag().optional(),
});
export type Person = InferType<typeof person>;

const memberFields = {
  ...personFields,
  role: choice(ROLES),
  hasAccount: flag(),
  /** The address that an admin gave for someone with no account. Never an account's own. */
  email: words().nullable(),
  joinedAt: instant(),
  /** Whether their account could take the place of someone who has none, or give one back. */
  canLink: flag(),
};

/** Someone as their club's admins see them. */
export const member = record(memberFields);
export type Member = InferType<typeof member>;

/** What an admin says of someone with no account. The email may be empty. */
export const memberDetails = record({
  name: displayName(),
  email: email().notRequired().nonNullable().defined(),
});
export type MemberDetails = InferType<typeof memberDetails>;

export const applicant = record({
  ...memberFields,
  /** Who they seem to be, of those with no account, and why. */
  suggestion: record({ id: id(), name: words(), by: choice(['email', 'name']) }).nullable(),
});
export type Applicant = InferType<typeof applicant>;

/** Says that an applicant is a member who has so far played with no account. */
export const applicantLink = record({ applicantId: id(), memberId: id() });
export type ApplicantLink = InferType<typeof applicantLink>;

/** "Asha Patel", or "Asha Patel & Tom Reid". */
export function nameSide(people: readonly Pick<Person, 'name'>[]): string {
  return people.map(({ name }) => name).join(' & ');
}

export function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(' ').map(([initial]) => initial);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
