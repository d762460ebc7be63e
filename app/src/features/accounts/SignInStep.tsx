import { Unreachable } from '@league/contract';
import type { ReactNode } from 'react';
import { Button, FailureNotice, Notice, Screen, Text, type Submittable } from '../../ui';

interface Props {
  title: string;
  lead?: string;
  submitLabel: string;
  form: Submittable;
  /** Other ways on, under the button. */
  alternatives?: ReactNode;
  children: ReactNode;
}

export function SignInStep({
  title,
  lead,
  submitLabel,
  form,
  alternatives,
  children,
}: Props): ReactNode {
  return (
    <Screen title={title}>
      {lead ? <Text colour="muted">{lead}</Text> : null}
      {children}
      {form.failure instanceof Unreachable ? (
        <Notice
          tone="danger"
          title="Can't sign in right now"
          detail="Check your connection and try again."
        />
      ) : (
        <FailureNotice failure={form.failure} />
      )}
      <Button label={submitLabel} onPress={form.submit} busy={form.isSubmitting} />
      {alternatives}
    </Screen>
  );
}
