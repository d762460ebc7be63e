import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useTheme, type Colour } from './theme';

/** Import each from `lucide-react-native/icons/…`. The package's root would bundle them all. */
export type Glyph = ComponentType<{ color: string; size: number; style?: ViewStyle }>;

interface Props {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
}

export function Icon({ glyph: Drawing, colour = 'text', size = 20 }: Props): ReactNode {
  return <Drawing aria-hidden color={useTheme()[colour]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
