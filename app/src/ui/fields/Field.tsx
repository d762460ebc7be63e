import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Stack } from '../layout';
import { Text } from '../Text';
import { useSpoken } from '../useSpoken';

interface Labelled {
  label: string;
  hint?: string;
}

export interface FieldProps<Values extends FieldValues> extends Labelled {
  control: Control<Values>;
  name: Path<Values>;
}

/** A label above a control, and under it the error, or else the hint. */
export function Field({
  label,
  hint,
  error,
  children,
}: Labelled & { error?: string; children: ReactNode }): ReactNode {
  useSpoken(error && label, error);
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="label" colour="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" colour="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
