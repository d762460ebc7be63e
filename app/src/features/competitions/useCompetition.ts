import { api, type Competition } from '@league/contract';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { findCached, useRead } from '../../api';

/** Starts from the list's copy, so that opening a competition never waits. */
export function useCompetition(id: string): UseQueryResult<Competition> {
  const queryClient = useQueryClient();
  return useRead(
    api.getCompetition,
    { id },
    {
      initialData: () => findCached<Competition>(queryClient, id, 'canManage'),
      initialDataUpdatedAt: 0,
    },
  );
}
