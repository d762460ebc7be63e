import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { isCramped, roomFor } from './room';
import { Text } from './Text';
import { space } from './tokens';
import { TouchableCard } from './TouchableCard';

interface Props {
  title: string;
  detail?: string;
  glyph?: Glyph;
  leading?: ReactNode;
  /** How many things here are waiting. */
  count?: number;
  /** Buttons of the row's own. They drop to a second line when there is no room. */
  actions?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
}

const PICTURE_WIDTH = 52;

export function ListRow({
  title,
  detail,
  glyph,
  leading,
  count,
  actions,
  danger,
  onPress,
}: Props): ReactNode {
  const hasIcons = !isCramped();
  const content = (
    <>
      {glyph && hasIcons ? (
        <Icon glyph={glyph} colour={danger ? 'danger' : 'accent'} size={22} />
      ) : (
        leading
      )}
      <Stack gap="none" fill>
        <Text variant="strong" colour={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {count ? <Badge tone="warning" label={String(count)} /> : null}
      {onPress && !actions && hasIcons && <Icon glyph={ChevronRight} colour="outline" />}
    </>
  );
  const label = [title, detail, count && `${count} waiting`].filter(Boolean).join(', ');

  if (onPress && !actions) {
    return (
      <TouchableCard label={label} onPress={onPress} style={[styles.content, styles.row]}>
        {content}
      </TouchableCard>
    );
  }

  const main = [
    styles.content,
    styles.main,
    { flexBasis: roomFor(title) + (glyph || leading ? PICTURE_WIDTH : 0) },
  ];
  return (
    <Row wrap gap="sm" style={[styles.row, styles.withActions]}>
      {onPress ? (
        <TouchableCard label={label} onPress={onPress} style={main}>
          {content}
        </TouchableCard>
      ) : (
        <View style={main}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  row: { minHeight: 60, paddingHorizontal: space.lg, paddingVertical: space.sm },
  withActions: { alignContent: 'center', justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1 },
});
