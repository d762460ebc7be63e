import { api } from '@league/contract';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { leadsTo, TextField } from '../../ui';
import { CodeStep } from './CodeStep';
import { CODE_INPUT, NEW_PASSWORD_INPUT } from './inputs';
import { useFinishSignIn, useSignInAttempt } from './signInAttempt';

export function ResetPasswordScreen(): ReactNode {
  const send = useSend();
  const finish = useFinishSignIn();
  const { codeId } = useSignInAttempt();
  const form = useCheckedForm(
    api.resetPassword.body,
    { codeId, code: '', password: '' },
    async (body) => finish(await send(api.resetPassword, { body })),
  );

  return (
    <CodeStep submitLabel="Save password" form={form}>
      <TextField
        control={form.control}
        name="code"
        {...CODE_INPUT}
        {...leadsTo(form, 'password')}
      />
      <TextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_INPUT}
        label="New password"
        onSubmitEditing={form.submit}
      />
    </CodeStep>
  );
}
