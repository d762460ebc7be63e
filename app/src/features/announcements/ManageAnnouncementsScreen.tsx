import { api, type Announcement } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import { Button, ConfirmSheet, PagedList, Row, RowGroup, Screen } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { AnnouncementRow } from './AnnouncementRow';

export function ManageAnnouncementsScreen(): ReactNode {
  const navigation = useNavigation();
  const announcements = usePagedRead(api.listAllAnnouncements, { id: useClub().id });
  const [toDelete, setToDelete] = useState<Announcement | null>(null);
  const remove = useWrite(api.deleteAnnouncement, () => setToDelete(null));

  return (
    <Screen
      title="Announcements"
      fixed
      footer={
        <Button
          label="New announcement"
          glyph={Plus}
          onPress={() => navigation.navigate('NewAnnouncement')}
        />
      }
    >
      <PagedList
        read={announcements}
        empty={{
          glyph: Megaphone,
          title: 'No announcements yet',
          detail: 'Write to the whole club, or only to those who play a sport.',
        }}
        renderItem={(announcement) => (
          <RowGroup>
            <AnnouncementRow announcement={announcement} />
            <Row gap="none">
              <Button
                compact
                fill
                kind="plain"
                label="Edit"
                spokenLabel={`Edit: ${announcement.title}`}
                onPress={() => navigation.navigate('EditAnnouncement', { id: announcement.id })}
              />
              <Button
                compact
                fill
                kind="plain"
                label="Delete"
                spokenLabel={`Delete: ${announcement.title}`}
                onPress={() => setToDelete(announcement)}
              />
            </Row>
          </RowGroup>
        )}
      />
      {toDelete && (
        <ConfirmSheet
          title="Delete this announcement?"
          detail={`“${toDelete.title}” goes from everyone's Home. This can't be undone.`}
          action={{
            label: 'Delete announcement',
            busy: remove.isPending,
            onPress: () => remove.mutate({ id: toDelete.id }),
          }}
          onClose={() => setToDelete(null)}
        />
      )}
    </Screen>
  );
}
