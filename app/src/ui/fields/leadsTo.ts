import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { InputProps } from './Input';

/** Makes a field's return key go on to another, with the keyboard still up. */
export function leadsTo<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'control' | 'setFocus'>,
  next: NoInfer<Path<Values>>,
): Pick<InputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  };
}
