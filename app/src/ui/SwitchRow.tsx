import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { isCramped, roomFor } from './room';
import { Text } from './Text';
import { useTheme } from './theme';
import { space } from './tokens';

interface Props {
  title: string;
  detail: string;
  glyph: Glyph;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, detail, glyph, onChange, ...state }: Props): ReactNode {
  const { accent, outline } = useTheme();
  // The second is the browser's name for the thumb's colour while it is on.
  const thumb = { thumbColor: '#fff', activeThumbColor: '#fff' };
  return (
    <Row wrap style={styles.row}>
      {!isCramped() && <Icon glyph={glyph} colour="accent" size={22} />}
      <Stack gap="none" style={[styles.words, { flexBasis: roomFor(title) }]}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" colour="muted">
          {detail}
        </Text>
      </Stack>
      <Switch
        {...state}
        {...thumb}
        aria-label={title}
        trackColor={{ true: accent, false: outline }}
        onValueChange={(value) => onChange(value)}
        hitSlop={space.sm}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  switch: { height: 28 },
});
