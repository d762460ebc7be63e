import type { ReactNode } from 'react';
import { Button } from '../Button';
import { FailureNotice } from '../Notice';

export interface Submittable {
  submit: () => void;
  isSubmitting: boolean;
  /** What went wrong, when it wasn't about any one field. */
  failure: unknown;
}

export function SubmitButton({ form, label }: { form: Submittable; label: string }): ReactNode {
  return (
    <>
      <FailureNotice failure={form.failure} />
      <Button label={label} onPress={form.submit} busy={form.isSubmitting} />
    </>
  );
}
