import { api, CODE_DIGITS, type Body } from '@league/contract';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { TextField } from '../../ui';
import { EMAIL_INPUT } from './inputs';
import { useSignInAttempt } from './signInAttempt';
import { SignInStep } from './SignInStep';

type Props = StaticScreenProps<Pick<Body<typeof api.requestCode>, 'purpose'>>;

export function RequestCodeScreen({
  route: {
    params: { purpose },
  },
}: Props): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const { email } = useSignInAttempt();
  const isReset = purpose === 'resetPassword';
  const form = useCheckedForm(api.requestCode.body, { email, purpose }, async (body) => {
    useSignInAttempt.setState({ email: body.email, ...(await send(api.requestCode, { body })) });
    navigation.navigate(isReset ? 'ResetPassword' : 'EnterCode');
  });

  return (
    <SignInStep
      title={isReset ? 'Reset password' : 'Sign in with a code'}
      lead={`We'll email you a ${CODE_DIGITS}-digit code.`}
      submitLabel="Send code"
      form={form}
    >
      <TextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT}
        onSubmitEditing={form.submit}
      />
    </SignInStep>
  );
}
