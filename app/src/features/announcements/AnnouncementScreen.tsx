import { Refusal } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactNode } from 'react';
import { Card, Empty, Loaded, Screen, Stack, Text } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { Byline } from './Byline';
import { useAnnouncement } from './useAnnouncement';

export function AnnouncementScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const read = useAnnouncement(route.params.id);
  const isGone = read.error instanceof Refusal && read.error.code === 'notFound';

  return (
    <Screen title="Announcement" subtitle={useClub().name} refreshable>
      {isGone ? (
        <Empty glyph={MegaphoneOff} title="This announcement is no longer available" />
      ) : (
        <Loaded read={read}>
          {(announcement) => (
            <Card>
              <Stack gap="xs">
                <Text variant="heading" role="heading" aria-level={2}>
                  {announcement.title}
                </Text>
                <Byline announcement={announcement} withAuthor />
              </Stack>
              <Text selectable>{announcement.body}</Text>
            </Card>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
