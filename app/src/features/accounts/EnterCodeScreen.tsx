import { api } from '@league/contract';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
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

  const code = useWatch({ control: form.control, name: 'code' });
  const verify = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (api.enterCode.body.isValidSync({ codeId, code })) verify();
  }, [codeId, code]);

  return (
    <CodeStep submitLabel="Verify" form={form}>
      <TextField control={form.control} name="code" {...CODE_INPUT} onSubmitEditing={form.submit} />
    </CodeStep>
  );
}
