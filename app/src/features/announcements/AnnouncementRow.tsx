import type { Announcement } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, space, Stack, Text, Touchable } from '../../ui';
import { Byline } from './Byline';

/** An announcement's opening lines. A tap shows the rest. */
export function AnnouncementRow({ announcement }: { announcement: Announcement }): ReactNode {
  const navigation = useNavigation();
  const { id, title, body } = announcement;
  return (
    <Touchable
      label={`Read: ${title}`}
      onPress={() => navigation.navigate('Announcement', { id })}
      style={styles.row}
    >
      <Row gap="sm">
        <Stack gap="xs" fill>
          <Text variant="strong">{title}</Text>
          <Text numberOfLines={2}>{body.replace(/\s+/g, ' ')}</Text>
          <Byline announcement={announcement} />
        </Stack>
        <Icon glyph={ChevronRight} colour="outline" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
