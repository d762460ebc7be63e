import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, Chips } from '../Chips';
import { toggled, type Option } from '../choices';
import { Row } from '../layout';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Option<Value>[];
}

interface SingleProps<Values extends FieldValues, Value> extends Props<Values, Value> {
  disabled?: boolean;
  onChosen?: (value: Value) => void;
}

export function ChoiceField<Values extends FieldValues, Value>({
  control,
  name,
  hint,
  onChosen,
  ...chips
}: SingleProps<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function choose(value: Value): void {
    field.onChange(value);
    onChosen?.(value);
  }

  return (
    <Field label={chips.label} hint={hint} error={fieldState.error?.message}>
      <Chips<Value> {...chips} value={field.value} onChange={choose} />
    </Field>
  );
}

export function MultiChoiceField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const chosen: Value[] = field.value;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row wrap gap="sm" role="group" aria-label={label}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={option.label}
            {...option}
            role="checkbox"
            checked={chosen.includes(value)}
            onPress={() => field.onChange(toggled(chosen, value))}
          />
        ))}
      </Row>
    </Field>
  );
}
