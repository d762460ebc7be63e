import { api, type Announcement } from '@league/contract';
import { useQueryClient } from '@tanstack/react-query';
import { findCached, useRead } from '../../api';
import type { Read } from '../../ui';

/**
 * Until the server answers, the freshest copy in any list. So it opens at once and with no
 * connection, and an edit never starts from words that have since been changed.
 */
export function useAnnouncement(id: string): Read<Announcement> {
  const queryClient = useQueryClient();
  const { data, error, refetch, isStale } = useRead(api.getAnnouncement, { id });
  return {
    data: isStale ? findCached<Announcement>(queryClient, id, 'targetSports') : data,
    error,
    refetch,
  };
}
