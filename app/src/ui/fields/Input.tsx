import { use, type ComponentProps, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useTheme, type Theme } from '../theme';
import { radius, space, typeScale } from '../tokens';
import { TextInputContext } from './textInput';

export type InputProps = ComponentProps<typeof TextInput> & { label: string; invalid?: boolean };

export function inputStyle(theme: Theme, invalid = false) {
  return {
    minHeight: 52,
    padding: space.md,
    borderRadius: radius.md,
    borderStyle: 'solid',
    borderWidth: invalid ? 2 : 1,
    borderColor: invalid ? theme.danger : theme.outline,
    outlineColor: invalid ? theme.danger : theme.accent,
    backgroundColor: theme.card,
    color: theme.text,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  } as const;
}

export function Input({ label, invalid, style, ...rest }: InputProps): ReactNode {
  const theme = useTheme();
  const { Control } = use(TextInputContext);
  return (
    <Control
      // On iOS this also gives a number pad its Done button.
      enterKeyHint={rest.multiline ? undefined : 'done'}
      {...rest}
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={theme.muted}
      style={[
        inputStyle(theme, invalid),
        rest.multiline && { minHeight: 140, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}
