import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ChoiceProps, ToggleProps } from './choices';
import { Icon, type Glyph } from './Icon';
import { Row } from './layout';
import { edged, filled } from './styleFor';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps extends ToggleProps {
  role: 'radio' | 'checkbox';
  glyph?: Glyph;
  disabled?: boolean;
}

export function Chip({ label, glyph, checked, ...rest }: ChipProps): ReactNode {
  const { accent, card, line } = useTheme();
  const ink = checked ? 'onAccent' : rest.disabled ? 'outline' : 'text';
  return (
    <Touchable
      {...rest}
      label={label}
      aria-checked={checked}
      style={[styles.chip, filled(checked ? accent : card), edged(checked ? accent : line)]}
    >
      {glyph && <Icon glyph={glyph} colour={ink} size={18} />}
      <Text variant="label" colour={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          {...option}
          role="radio"
          checked={own === value}
          disabled={disabled}
          onPress={() => onChange(own)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
});
