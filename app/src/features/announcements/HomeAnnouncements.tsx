import type { LatestAnnouncements } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { Button, Card, Icon, Row, RowGroup, Section, Text } from '../../ui';
import { AnnouncementRow } from './AnnouncementRow';

export function HomeAnnouncements({ items, hasOlder }: LatestAnnouncements): ReactNode {
  const navigation = useNavigation();
  if (items.length === 0) {
    return (
      <Card>
        <Row>
          <Icon glyph={Megaphone} colour="muted" />
          <Text colour="muted">No announcements yet</Text>
        </Row>
      </Card>
    );
  }

  const seeAll = (
    <Button
      compact
      kind="plain"
      label="See all"
      spokenLabel="See all announcements"
      onPress={() => navigation.navigate('Announcements')}
    />
  );
  return (
    <Section title="Announcements" action={hasOlder && seeAll}>
      <RowGroup>
        {items.map((announcement) => (
          <AnnouncementRow key={announcement.id} announcement={announcement} brief />
        ))}
      </RowGroup>
    </Section>
  );
}
