import { api, type Match, type Reply } from '@league/contract';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { findCached, useRead } from '../../api';

/** Starts from any list's copy, so that a match opens at once and with no connection. */
export function useMatch(id: string): UseQueryResult<Reply<typeof api.getMatch>> {
  const queryClient = useQueryClient();
  return useRead(
    api.getMatch,
    { id },
    {
      initialData() {
        const match = findCached<Match>(queryClient, id, 'can');
        return match && { match, events: [] };
      },
      initialDataUpdatedAt: 0,
    },
  );
}
