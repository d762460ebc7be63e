import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useResultQueue } from '../../offline/useResultQueue';
import { ConfirmSheet, count, ListRow } from '../../ui';
import { useAccount } from './useAccount';
import { useSignOut } from './useSession';

export function SignOutRow(): ReactNode {
  const email = useAccount().data?.user.email;
  const signOut = useSignOut();
  const unsent = useResultQueue((queue) => queue.unsent.length);
  const [askedAbout, setAskedAbout] = useState(0);

  return (
    <>
      <ListRow
        glyph={LogOut}
        title="Sign out"
        detail={email}
        onPress={unsent > 0 ? () => setAskedAbout(unsent) : signOut}
      />
      {askedAbout > 0 && (
        <ConfirmSheet
          title={`${count(askedAbout, 'result')} still to send`}
          detail="What isn't sent stays on this phone until you sign in here again, which needs a connection."
          action={{ label: 'Sign out anyway', onPress: signOut }}
          onClose={() => setAskedAbout(0)}
        />
      )}
    </>
  );
}
