import { CODE_MINUTES } from '@league/contract';
import type { Email } from '../../ports/mailer.ts';
import type { CodePurpose } from './tables.ts';

const IGNORE = "If you didn't ask for this, you can ignore it.";

const ACTIONS: Record<CodePurpose, string> = {
  signUp: 'finish signing up',
  signIn: 'sign in',
  resetPassword: 'choose a new password',
};

/** Only the email, which only its owner reads, says whether there is an account. */
export function codeEmail(
  to: string,
  purpose: CodePurpose,
  code: string,
  hasAccount: boolean,
): Email {
  if (purpose !== 'signUp' && !hasAccount) {
    return {
      to,
      subject: 'No Racket League account for this address',
      text: `There is no account for this address yet. Open the app and choose "Create account".\n\n${IGNORE}`,
    };
  }
  const action =
    purpose === 'signUp' && hasAccount
      ? 'sign in to the account that you already have. Its password stays the same'
      : ACTIONS[purpose];
  return {
    to,
    subject: `${code} is your Racket League code`,
    text: `Enter ${code} in the app to ${action}.\n\nIt works once, for ${CODE_MINUTES} minutes. ${IGNORE}`,
  };
}
