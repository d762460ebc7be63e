import { api, type Body } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { Button, leadsTo, Stack, TextField } from '../../ui';
import { EMAIL_INPUT, PASSWORD_INPUT } from './inputs';
import { useFinishSignIn, useSignInAttempt } from './signInAttempt';
import { SignInStep } from './SignInStep';

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const finish = useFinishSignIn();
  const form = useCheckedForm(api.signIn.body, { email: '', password: '' }, async (body) =>
    finish(await send(api.signIn, { body })),
  );

  function askForCode(purpose: Body<typeof api.requestCode>['purpose']): void {
    useSignInAttempt.setState({ email: form.getValues('email') });
    navigation.navigate('RequestCode', { purpose });
  }

  return (
    <SignInStep
      title="Sign in"
      submitLabel="Sign in"
      form={form}
      alternatives={
        <Stack gap="xs">
          <Button
            kind="secondary"
            label="Email me a code instead"
            onPress={() => askForCode('signIn')}
          />
          <Button
            kind="plain"
            label="Forgot password?"
            onPress={() => askForCode('resetPassword')}
          />
        </Stack>
      }
    >
      <TextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT}
        {...leadsTo(form, 'password')}
      />
      <TextField
        control={form.control}
        name="password"
        {...PASSWORD_INPUT}
        onSubmitEditing={form.submit}
      />
    </SignInStep>
  );
}
