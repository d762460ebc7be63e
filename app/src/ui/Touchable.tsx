import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH } from './tokens';

interface Props extends Omit<PressableProps, 'style' | 'aria-label' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** Whatever can be tapped: big enough for a thumb, named, and it shows the press. */
export function Touchable({ label, role = 'button', style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      style={({ pressed }) => [touchStyles.target, style, pressed && touchStyles.pressed]}
    />
  );
}

export const touchStyles = StyleSheet.create({
  // Without `userSelect`, a browser searches the page for a caret's place after every tap.
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.6 },
});
