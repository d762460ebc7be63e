import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToggleProps } from './choices';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { space } from './tokens';
import { TouchableCard } from './TouchableCard';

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

const styles = StyleSheet.create({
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
