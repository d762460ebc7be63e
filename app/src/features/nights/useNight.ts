import { api, type Night } from '@league/contract';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { findCached, useRead } from '../../api';

/** Starts from Home's copy, so that a night opens at once and with no connection. */
export function useNight(id: string): UseQueryResult<Night> {
  const queryClient = useQueryClient();
  return useRead(
    api.getNight,
    { id },
    { initialData: () => findCached<Night>(queryClient, id, 'canRedraw'), initialDataUpdatedAt: 0 },
  );
}
