import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { filled } from './styleFor';
import { Text } from './Text';
import { useTheme, type Colour } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'accent', ground: 'accentSoft' },
  plain: { ink: 'accent', ground: null },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  disabled: { ink: 'muted', ground: 'sunken' },
} satisfies Record<string, { ink: Colour; ground: Colour | null }>;

export interface ButtonProps {
  label: string;
  /** For a screen reader, when the label alone doesn't say what it acts on. */
  spokenLabel?: string;
  onPress: () => void;
  kind?: Exclude<keyof typeof LOOKS, 'disabled'>;
  glyph?: Glyph;
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  kind = 'primary',
  glyph,
  compact,
  fill,
  busy = false,
  disabled = false,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { ink, ground } = LOOKS[disabled ? 'disabled' : kind];
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        !compact && styles.large,
        fill && styles.fill,
        ground && filled(theme[ground]),
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} colour={ink} size={18} />
      )}
      <Text variant={compact ? 'label' : 'strong'} colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  glyph: Glyph;
  colour?: Colour;
}

export function IconButton({
  label,
  glyph,
  onPress,
  colour = 'text',
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} disabled={disabled} style={styles.icon}>
      <Icon glyph={glyph} colour={disabled ? 'line' : colour} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  large: { minHeight: 52, paddingHorizontal: space.lg },
  fill: { flexGrow: 1 },
  icon: { alignItems: 'center' },
});
