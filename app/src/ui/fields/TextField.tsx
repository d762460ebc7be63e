import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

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
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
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
