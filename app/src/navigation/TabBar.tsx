import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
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
        {state.routes.map(({ key, name }, index) => {
          const focused = index === state.index;
          const colour = focused ? 'accent' : 'muted';
          return (
            <Touchable
              key={key}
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
                {descriptors[key]?.options.tabBarIcon?.({
                  focused,
                  color: theme[colour],
                  size: 24,
                })}
              </View>
              <Text
                variant="label"
                colour={colour}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  label: { fontSize: 12 },
});
