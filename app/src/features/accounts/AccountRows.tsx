import { useNavigation } from '@react-navigation/native';
import FileLock from 'lucide-react-native/icons/file-lock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '../../ui';
import { useCurrentMembership } from '../clubs/currentClub';
import { MyDataRow } from '../exports/MyDataRow';
import { LeaveClubRow } from '../members/LeaveClubRow';
import { SignOutRow } from './SignOutRow';

/** What a person can always do, whatever the state of their club. */
export function AccountRows(): ReactNode {
  const navigation = useNavigation();
  const membership = useCurrentMembership();
  return (
    <>
      <RowGroup>
        <ListRow
          glyph={MonitorSmartphone}
          title="Signed-in devices"
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow glyph={FileLock} title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <MyDataRow />
        <SignOutRow />
      </RowGroup>
      <RowGroup>
        {membership?.status === 'active' && <LeaveClubRow membership={membership} />}
        <ListRow
          danger
          glyph={Trash}
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
