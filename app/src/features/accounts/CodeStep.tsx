import MailQuestion from 'lucide-react-native/icons/mail';
import type { ComponentProps, ReactNode } from 'react';
import { Button, Empty, Screen, useGoBack } from '../../ui';
import { useSignInAttempt } from './signInAttempt';
import { SignInStep } from './SignInStep';

const TITLE = 'Check your email';

/** A step that takes an emailed code. The screen before it, still filled in, sends another. */
export function CodeStep(
  props: Pick<ComponentProps<typeof SignInStep>, 'submitLabel' | 'form' | 'children'>,
): ReactNode {
  const { email, codeId } = useSignInAttempt();
  const askAgain = { label: 'Ask for a new code', onPress: useGoBack() };

  // Another browser tab doesn't know which code was asked for.
  if (!codeId) {
    return (
      <Screen title={TITLE}>
        <Empty glyph={MailQuestion} title="You need a new code" action={askAgain} />
      </Screen>
    );
  }
  return (
    <SignInStep
      {...props}
      title={TITLE}
      lead={`We've sent an email to ${email}. If it isn't there, look in your junk folder.`}
      alternatives={<Button kind="plain" {...askAgain} />}
    />
  );
}
