import type { Club, Membership } from '@league/contract';
import { dayIn, type Day } from '@league/rules';
import { createContext, use, useState } from 'react';
import { useClock } from '../../ui';

export const CurrentMembershipContext = createContext<Membership | undefined>(undefined);

export function useCurrentMembership(): Membership | undefined {
  return use(CurrentMembershipContext);
}

/** For screens that exist only while the person has a club. */
export function useMembership(): Membership {
  const membership = useCurrentMembership();
  if (!membership) throw new Error('This screen needs a club');
  return membership;
}

export function useClub(): Club {
  return useMembership().club;
}

/** A draft stays with its club, even if a tapped notification opens another meanwhile. */
export function useDraftClub(): Club {
  return useState(useClub())[0];
}

export function useToday(): Day {
  const { timeZone } = useClub();
  return useClock((now) => dayIn(timeZone, now));
}
