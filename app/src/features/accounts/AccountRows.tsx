import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '../../ui';
import { useAccount } from './useAccount';
import { useSignOut } from './useSession';

/** What a person can always do, whatever the state of their club. */
export function AccountRows(): ReactNode {
  const email = useAccount().data?.user.email;
  return (
    <RowGroup>
      <ListRow glyph={LogOut} title="Sign out" detail={email} onPress={useSignOut()} />
    </RowGroup>
  );
}
