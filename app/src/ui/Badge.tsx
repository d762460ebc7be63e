import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { filled } from './styleFor';
import { Text } from './Text';
import { TONES, useTheme, type Tone } from './theme';
import { radius, space } from './tokens';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.badge, filled(useTheme()[fill])]}>
      <Text variant="label" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
});
