import { api, type Match, type Reply } from '@league/contract';
import { useFreshest, useRead } from '../../api';
import type { Read } from '../../ui';

export function useMatch(id: string): Read<Reply<typeof api.getMatch>> {
  const read = useRead(api.getMatch, { id });
  return useFreshest(read, id, 'can', (match: Match) => ({
    match,
    events: read.data?.events ?? [],
  }));
}
