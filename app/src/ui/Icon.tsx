import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Colour } from './theme';

/** Import each from `lucide-react-native/icons/…`. The package's root would bundle them all. */
export type Glyph = ComponentType<{ color: string; size: number }>;

interface Props {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
}

export function Icon({ glyph: Drawing, colour = 'text', size = 20 }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useTheme()[colour]} size={size} />
    </View>
  );
}
