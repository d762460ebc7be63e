import { api } from '@league/contract';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { TextField } from '../../ui';
import { CodeStep } from './CodeStep';
import { CODE_INPUT } from './inputs';
import { useFinishSignIn, useSignInAttempt } from './signInAttempt';

export function EnterCodeScreen(): ReactNode {
  const send = useSend();
  const finish = useFinishSignIn();
  const { codeId } = useSignInAttempt();
  const form = useCheckedForm(api.enterCode.body, { codeId, code: '' }, async (body) =>
    finish(await send(api.enterCode, { body })),
  );

  return (
    <CodeStep submitLabel="Verify" form={form}>
      <TextField control={form.control} name="code" {...CODE_INPUT} onSubmitEditing={form.submit} />
    </CodeStep>
  );
}
