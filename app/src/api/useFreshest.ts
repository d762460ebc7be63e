import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Read } from '../ui';
import { findCopy } from './findCopy';

/**
 * While the read of one thing is missing or stale, any newer copy in a list stands for it. So its
 * page opens at once and with no connection, and is never behind the list that led to it.
 */
export function useFreshest<Thing extends { id: string }, Data>(
  { data, dataUpdatedAt, error, isStale, refetch }: UseQueryResult<Data>,
  id: string,
  telltale: NoInfer<keyof Thing>,
  asReply: (copy: Thing) => Data,
): Read<Data> {
  const queryClient = useQueryClient();
  const newer = useMemo(() => {
    const copy = isStale ? findCopy<Thing>(queryClient, id, telltale) : undefined;
    return copy && copy.fetchedAt > dataUpdatedAt ? copy : undefined;
  }, [queryClient, id, telltale, isStale, dataUpdatedAt]);

  return newer
    ? { data: asReply(newer.thing), dataUpdatedAt: newer.fetchedAt, error, refetch }
    : { data, dataUpdatedAt, error, refetch };
}
