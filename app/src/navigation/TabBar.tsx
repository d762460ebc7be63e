import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, radius, Row, space, Text, Touchable, useTheme } from '../ui';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: theme.card, borderColor: theme.line },
      ]}
    >
      <Row gap="none" role="tablist" aria-label="Main" style={column}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name}
            focused={index === state.index}
            icon={descriptors[key]?.options.tabBarIcon}
            navigation={navigation}
          />
        ))}
      </Row>
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: string;
  focused: boolean;
  icon: BottomTabNavigationOptions['tabBarIcon'];
}

const Tab = memo(function Tab({ name, focused, icon, navigation }: TabProps): ReactNode {
  const theme = useTheme();
  const colour = focused ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={focused}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View
        aria-hidden
        style={[styles.pill, { backgroundColor: focused ? theme.accentSoft : theme.card }]}
      >
        {icon?.({ focused, color: theme[colour], size: 24 })}
      </View>
      <Text variant="label" colour={colour} maxFontSizeMultiplier={1.2} style={styles.label}>
        {name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  label: { fontSize: 12 },
});
