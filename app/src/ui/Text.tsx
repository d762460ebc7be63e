import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { styleFor } from './styleFor';
import { useTheme, type Colour } from './theme';
import { typeScale } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
  /** Gives every digit the same width, so that scores line up. */
  figures?: boolean;
  /** Takes the room that is left in a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  figures,
  fill,
  style,
  ...rest
}: Props): ReactNode {
  const color = useTheme()[colour];
  return (
    <NativeText
      // Small words double in size. Large ones need less, and would break across lines.
      maxFontSizeMultiplier={typeScale[variant].fontSize > 20 ? 1.5 : 2}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        centred && styles.centred,
        figures && styles.figures,
        fill && styles.fill,
        inked(color),
        style,
      ]}
    />
  );
}

const inked = styleFor((color: string) => ({ color }));

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
