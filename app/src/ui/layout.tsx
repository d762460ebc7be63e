import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { styleFor } from './styleFor';
import { useTheme } from './theme';
import { space, type Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that is left. */
  fill?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[spaced(gap), fill && styles.fill, style]} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Stack {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().line }} />;
}

const spaced = styleFor((gap: Space) => ({ gap: space[gap] }));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
