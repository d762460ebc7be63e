import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, touchStyles } from './Touchable';

/** A browser hides all that is inside a button behind its name, so here the button lies on top. */
export function TouchableCard({
  style,
  children,
  ...button
}: ComponentProps<typeof Touchable>): ReactNode {
  const [isPressed, setPressed] = useState(false);
  return (
    <View style={[touchStyles.target, style, isPressed && touchStyles.pressed]}>
      {children}
      <Touchable
        {...button}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
