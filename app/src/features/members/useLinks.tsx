import type { Applicant, ApplicantLink } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { LinkRow } from './LinkRow';
import { choose, settleLinks, type Choices } from './links';
import { LinkSheet } from './LinkSheet';

interface Linking {
  linksOf: (applicantIds: string[]) => ApplicantLink[];
  rowFor: (applicant: Applicant) => ReactNode;
  sheet: ReactNode;
}

/** Shows, and lets the admin change, which member with no account each applicant is. */
export function useLinks(applicants: Applicant[]): Linking {
  const [choices, setChoices] = useState<Choices>({});
  const [changing, setChanging] = useState<Applicant | null>(null);
  const links = settleLinks(applicants, choices);

  return {
    linksOf: (applicantIds) =>
      [...links]
        .filter(([applicantId]) => applicantIds.includes(applicantId))
        .map(([applicantId, { id }]) => ({ applicantId, memberId: id })),
    rowFor: (applicant) => (
      <LinkRow
        applicant={applicant}
        link={links.get(applicant.id)}
        onChange={() => setChanging(applicant)}
      />
    ),
    sheet: changing && (
      <LinkSheet
        person={changing}
        onChoose={(chosen) => {
          setChoices(choose(choices, changing.id, chosen));
          setChanging(null);
        }}
        onClose={() => setChanging(null)}
      />
    ),
  };
}
