import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ChoiceProps } from './choices';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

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
      wrap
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

const styles = StyleSheet.create({
  segments: { padding: 2, borderRadius: radius.md },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs, borderRadius: radius.md - 2 },
});
