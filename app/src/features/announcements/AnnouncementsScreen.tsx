import { api } from '@league/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { PagedList, RowGroup, Screen } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { AnnouncementRow } from './AnnouncementRow';

export function AnnouncementsScreen(): ReactNode {
  const { id, name } = useClub();
  const announcements = usePagedRead(api.listAnnouncements, { id });
  return (
    <Screen title="Announcements" subtitle={name} fixed>
      <PagedList
        read={announcements}
        empty={{
          glyph: Megaphone,
          title: 'No announcements yet',
          detail: 'News from your club appears here.',
        }}
        renderItem={(announcement) => (
          <RowGroup>
            <AnnouncementRow announcement={announcement} />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
