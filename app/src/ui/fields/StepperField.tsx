import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton } from '../Button';
import { Row } from '../layout';
import { space, TOUCH, typeface } from '../tokens';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';
import { readFigure } from './readFigure';

/** A small whole number, nudged or typed. */
export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  min,
  max,
}: FieldProps<Values> & { min: number; max: number }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const value: number = field.value;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap="none">
        <IconButton
          label={`${label}: fewer`}
          glyph={Minus}
          colour="accent"
          disabled={value <= min}
          onPress={() => field.onChange(value - 1)}
        />
        <Input
          label={label}
          invalid={fieldState.invalid}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={String(max).length}
          value={value === 0 ? '' : String(value)}
          onChangeText={(text) => field.onChange(readFigure(text) ?? 0)}
          style={styles.figure}
        />
        <IconButton
          label={`${label}: more`}
          glyph={Plus}
          colour="accent"
          disabled={value >= max}
          onPress={() => field.onChange(value + 1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    width: TOUCH,
    minHeight: TOUCH,
    padding: space.xs,
    textAlign: 'center',
    fontFamily: typeface.strong,
  },
});
