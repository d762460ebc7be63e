import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';
import { TouchableCard } from './TouchableCard';

export interface Option<Value> {
  value: Value;
  label: string;
  glyph?: Glyph;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Options from a table of labels, in its order. */
export function optionsFrom<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ToggleProps {
  label: string;
  checked: boolean;
  onPress: () => void;
}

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
      style={[
        styles.chip,
        { backgroundColor: checked ? accent : card, borderColor: checked ? accent : line },
      ]}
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

/** Tabs within a screen. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { card, sunken } = useTheme();
  return (
    <Row
      gap="none"
      role="tablist"
      aria-label={label}
      style={[styles.segments, { backgroundColor: sunken }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: card }]}
          >
            <Text
              variant="label"
              colour={isSelected ? 'accent' : 'muted'}
              centred
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** A row of a list from which several can be picked. */
export function CheckRow({
  label,
  detail,
  leading,
  checked,
  onPress,
}: ToggleProps & { detail?: string; leading?: ReactNode }): ReactNode {
  const { accent, outline } = useTheme();
  return (
    <TouchableCard
      role="checkbox"
      label={detail ? `${label}, ${detail}` : label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.checkRow}
    >
      {leading}
      <Stack gap="none" fill>
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <View
        style={[
          styles.box,
          checked ? { backgroundColor: accent, borderColor: accent } : { borderColor: outline },
        ]}
      >
        {checked && <Icon glyph={Check} colour="onAccent" size={18} />}
      </View>
    </TouchableCard>
  );
}

/** `values` with `value` taken out if it was in, and put in if it wasn't. */
export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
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
  segments: { padding: 2, borderRadius: radius.md },
  segment: { flexGrow: 1, flexShrink: 1, borderRadius: radius.md - 2 },
  checkRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
  },
});
