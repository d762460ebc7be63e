import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAccount } from '../accounts/useAccount';
import { forgetOtherClubs } from './forgetOtherClubs';

/** When the person leaves a club or is removed from it, the phone keeps nothing of it. */
export function useForgetLostClubs(): void {
  const queryClient = useQueryClient();
  const memberships = useAccount().data?.memberships;
  const known = useRef<string[]>([]);

  useEffect(() => {
    if (!memberships) return;
    const clubIds = memberships
      .filter(({ status }) => status === 'active')
      .map(({ club }) => club.id);
    if (known.current.some((id) => !clubIds.includes(id))) forgetOtherClubs(queryClient, clubIds);
    known.current = clubIds;
  }, [memberships, queryClient]);
}
