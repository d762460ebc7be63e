import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '../Button';
import { Row, Stack } from '../layout';
import { DayPicker } from './DayPicker';
import { Field, type FieldProps } from './Field';

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
}: FieldProps<Values> & { optional?: boolean }): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap="xs">
        <Stack fill>
          <DayPicker label={label} value={value} onChange={onChange} />
        </Stack>
        {optional && value ? (
          <IconButton
            label={`Clear ${label.toLowerCase()}`}
            glyph={X}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </Field>
  );
}
