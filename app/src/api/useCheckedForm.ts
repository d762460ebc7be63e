import { yupResolver } from '@hookform/resolvers/yup';
import { Refusal } from '@league/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import type { Submittable } from '../ui';

export type CheckedForm<Values extends FieldValues> = UseFormReturn<Values> &
  Submittable & {
    /** Leaving now would lose something. */
    isUnsaved: boolean;
  };

/** A form checked by the contract's own schema. The server's faults land on their fields too. */
export function useCheckedForm<Values extends FieldValues>(
  schema: AnyObjectSchema & { validateSync: (value: unknown) => Values },
  defaultValues: NoInfer<DefaultValues<Values>>,
  onValid: (values: NoInfer<Values>) => Promise<unknown>,
): CheckedForm<Values> {
  const resolver = yupResolver(schema) as Resolver<Values>;
  const form = useForm<Values>({ resolver, defaultValues });
  const [failure, setFailure] = useState<unknown>(null);
  const [isSaved, setSaved] = useState(false);
  const { isDirty, isSubmitting } = form.formState;

  const send = form.handleSubmit(async (values) => {
    setFailure(null);
    try {
      await onValid(values);
      setSaved(true);
    } catch (error) {
      const faults = Object.entries(error instanceof Refusal ? error.fields : {}).filter(
        ([name]) => name in schema.fields,
      );
      for (const [name, message] of faults) form.setError(name as Path<Values>, { message });
      if (faults.length === 0) setFailure(error);
    }
  });

  function submit(): void {
    if (!isSubmitting) void send();
  }

  return {
    ...form,
    submit,
    isSubmitting,
    failure,
    isUnsaved: isDirty && !isSubmitting && !isSaved,
  };
}
