import type { Applicant } from '@league/contract';

/** The member with no account whose place an applicant will take. */
export interface Counterpart {
  id: string;
  name: string;
  by: 'choice' | 'email' | 'name';
}

/** What the admin picked, by applicant. Null is "nobody". */
export type Choices = Record<string, Counterpart | null>;

const REASONS = { choice: 'your choice', email: 'same email', name: 'same name' } as const;

/** By applicant. A place goes to one of them only: by the admin's choice, else email, else name. */
export function settleLinks(
  applicants: readonly Pick<Applicant, 'id' | 'suggestion'>[],
  choices: Choices,
): Map<string, Counterpart> {
  const links = new Map<string, Counterpart>();
  const taken = new Set<string>();
  for (const by of Object.keys(REASONS)) {
    for (const { id, suggestion } of applicants) {
      const wanted = id in choices ? choices[id] : suggestion;
      if (wanted?.by !== by || taken.has(wanted.id)) continue;
      taken.add(wanted.id);
      links.set(id, wanted);
    }
  }
  return links;
}

/** The newest choice of a member takes them from any applicant who had them before. */
export function choose(choices: Choices, applicantId: string, chosen: Counterpart | null): Choices {
  const kept = Object.entries(choices).filter(([, other]) => !other || other.id !== chosen?.id);
  return { ...Object.fromEntries(kept), [applicantId]: chosen };
}

export function describeLink(link: Counterpart | undefined): string {
  return link ? `Gets the matches of ${link.name} (${REASONS[link.by]})` : 'Joins as someone new';
}
