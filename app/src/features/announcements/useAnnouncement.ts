import { api, type Announcement } from '@league/contract';
import { useFreshest, useRead } from '../../api';
import type { Read } from '../../ui';

export function useAnnouncement(id: string): Read<Announcement> {
  const read = useRead(api.getAnnouncement, { id });
  return useFreshest(read, id, 'targetSports', (copy: Announcement) => copy);
}
