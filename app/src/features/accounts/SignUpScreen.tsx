import { api } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { leadsTo, TextField } from '../../ui';
import { PrivacyLink } from '../privacy/PrivacyLink';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from './inputs';
import { useSignInAttempt } from './signInAttempt';
import { SignInStep } from './SignInStep';

export function SignUpScreen(): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const form = useCheckedForm(
    api.signUp.body,
    { displayName: '', email: '', password: '' },
    async (body) => {
      useSignInAttempt.setState({ email: body.email, ...(await send(api.signUp, { body })) });
      navigation.navigate('EnterCode');
    },
  );

  return (
    <SignInStep
      title="Create account"
      submitLabel="Continue"
      form={form}
      alternatives={<PrivacyLink />}
    >
      <TextField
        control={form.control}
        name="displayName"
        {...NAME_INPUT}
        {...leadsTo(form, 'email')}
      />
      <TextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT}
        {...leadsTo(form, 'password')}
      />
      <TextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={form.submit}
      />
    </SignInStep>
  );
}
