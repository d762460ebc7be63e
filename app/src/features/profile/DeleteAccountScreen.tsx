import { FORMER_MEMBER } from '@league/contract';
import type { ReactNode } from 'react';
import { Facts, Screen, Text } from '../../ui';
import { useAccount } from '../accounts/useAccount';
import { ClubsAffected } from './ClubsAffected';
import { DeleteAccountButton } from './DeleteAccountButton';
import { SignInToDelete } from './SignInToDelete';

const DELETED = [
  'Your name, email address and password.',
  'Your profile photos, and the match photos that you added.',
  'Your place in every club, with your unplayed matches.',
  'Your sign-in on every device.',
];

const KEPT = [
  `Results that you played in, so that tables stay right. You appear as "${FORMER_MEMBER}".`,
  'What you wrote for a club, such as an announcement or the reason for a dispute.',
  'Both stay until that club is closed.',
];

/** Also the public deletion page, at /delete-account, for someone who no longer has the app. */
export function DeleteAccountScreen(): ReactNode {
  const account = useAccount().data;
  return (
    <Screen
      title="Delete account"
      subtitle={account?.user.email}
      footer={account ? <DeleteAccountButton account={account} /> : <SignInToDelete />}
    >
      <Text colour="muted">
        Deleting your Racket League account takes effect at once, and can't be undone.
      </Text>
      {account && <ClubsAffected memberships={account.memberships} />}
      <Facts title="What is deleted" facts={DELETED} />
      <Facts title="What stays" facts={KEPT} />
    </Screen>
  );
}
