import { StyleSheet, type TextStyle } from 'react-native';

/**
 * A style that follows a value of which there are few, such as a colour or a size. In a browser it
 * becomes a class once, where an inline style is worked out again for each element at each render.
 */
export function styleFor<Value, Style extends TextStyle>(
  describe: (value: Value) => Style,
): (value: Value) => Style {
  const made = new Map<Value, Style>();
  return (value) => {
    const known = made.get(value);
    if (known) return known;
    const { style } = StyleSheet.create({ style: describe(value) });
    made.set(value, style);
    return style;
  };
}

export const filled = styleFor((backgroundColor: string) => ({ backgroundColor }));
export const edged = styleFor((borderColor: string) => ({ borderColor }));
