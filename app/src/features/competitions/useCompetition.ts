import { api, type Competition } from '@league/contract';
import { useFreshest, useRead } from '../../api';
import type { Read } from '../../ui';

export function useCompetition(id: string): Read<Competition> {
  const read = useRead(api.getCompetition, { id });
  return useFreshest(read, id, 'canManage', (copy: Competition) => copy);
}
