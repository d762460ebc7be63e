import type { Photo } from '@league/contract';
import { dayIn } from '@league/rules';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  dotted,
  Icon,
  nameDay,
  Picture,
  Row,
  space,
  Stack,
  Text,
  TouchableCard,
  useTheme,
} from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';
import { CONTEXT_LABELS, namePhoto, PHOTO_BADGES } from './labels';

interface Props {
  photo: Photo;
  /** Opens the whole picture. A card that can't be opened shows it whole itself. */
  onOpen?: () => void;
  children?: ReactNode;
}

export function PhotoCard({ photo, onOpen, children }: Props): ReactNode {
  const { sunken } = useTheme();
  const day = nameDay(dayIn(useClub().timeZone, new Date(photo.createdAt)), useToday());
  const badge = PHOTO_BADGES[photo.status];

  const card = (
    <Card gap="none" style={styles.card}>
      {photo.status !== 'rejected' && (
        <Picture
          url={photo.url}
          label={namePhoto(photo)}
          contentFit={onOpen ? 'cover' : 'contain'}
          style={[styles.picture, { backgroundColor: sunken }]}
        />
      )}
      <Stack style={styles.caption}>
        <Row>
          <Stack gap="xs" fill>
            <Text variant="strong">{photo.uploader.name}</Text>
            <Row gap="sm" wrap>
              <Text variant="small" colour="muted">
                {dotted(CONTEXT_LABELS[photo.context], day)}
              </Text>
              {badge && <Badge {...badge} />}
            </Row>
          </Stack>
          {onOpen && <Icon glyph={Ellipsis} colour="muted" size={24} />}
        </Row>
        {children}
      </Stack>
    </Card>
  );

  if (!onOpen) return card;
  return (
    <TouchableCard label={dotted(namePhoto(photo), badge?.label)} onPress={onOpen}>
      {card}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 3 / 2 },
  caption: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
