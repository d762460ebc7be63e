import { fields } from '@league/contract';
import type { ReactNode } from 'react';
import { useCheckedForm } from '../../api';
import { SubmitButton, TextField } from '../../ui';

interface Props {
  label: string;
  hint: string;
  /** The highest number that can be given. */
  last: number;
  submitLabel: string;
  onSubmit: (position: number) => void | Promise<void>;
}

/** Asks for a place in a numbered order, such as a seed or a box. */
export function PositionForm({ last, submitLabel, onSubmit, ...field }: Props): ReactNode {
  const isInRange = (text = ''): boolean => /^0*[1-9]\d*$/.test(text) && Number(text) <= last;
  const schema = fields.record({
    position: fields
      .typed((text) => text.trim())
      .defined()
      .test('inRange', `Enter a number from 1 to ${last}`, (text) => isInRange(text)),
  });
  const form = useCheckedForm(schema, { position: '' }, async ({ position }) =>
    onSubmit(Number(position)),
  );

  return (
    <>
      <TextField
        {...field}
        control={form.control}
        name="position"
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
