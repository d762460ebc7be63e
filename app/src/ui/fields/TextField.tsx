import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { PasswordInput } from './PasswordInput';

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...input
}: FieldProps<Values> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const Control = input.secureTextEntry ? PasswordInput : Input;
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <Control
        {...input}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}
