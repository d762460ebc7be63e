import { api, type Night } from '@league/contract';
import { useFreshest, useRead } from '../../api';
import type { Read } from '../../ui';

export function useNight(id: string): Read<Night> {
  return useFreshest(useRead(api.getNight, { id }), id, 'canRedraw', (copy: Night) => copy);
}
