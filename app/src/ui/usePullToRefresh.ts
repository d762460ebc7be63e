import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshReads } from '../api/refreshReads';

/** Spins for a pull only, and not for the refreshes that happen by themselves. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refreshReads(queryClient).finally(() => setRefreshing(false));
    },
  };
}
