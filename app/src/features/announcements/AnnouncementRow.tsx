import type { Announcement } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, isCramped, Row, space, Stack, Text, TouchableCard } from '../../ui';
import { Byline } from './Byline';

interface Props {
  announcement: Announcement;
  /** For Home, where what needs doing has to stay in view under it. */
  brief?: boolean;
}

/** An announcement's opening lines. A tap shows the rest. */
export function AnnouncementRow({ announcement, brief }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, title, body } = announcement;
  return (
    <TouchableCard
      label={`Read: ${title}`}
      onPress={() => navigation.navigate('Announcement', { id })}
      style={styles.row}
    >
      <Row gap="sm">
        <Stack gap={brief ? 'none' : 'xs'} fill>
          <Text variant="strong">{title}</Text>
          <Text numberOfLines={brief ? 1 : 2} colour={brief ? 'muted' : 'text'}>
            {body.replace(/\s+/g, ' ')}
          </Text>
          {!brief && <Byline announcement={announcement} />}
        </Stack>
        {!isCramped() && <Icon glyph={ChevronRight} colour="outline" />}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
