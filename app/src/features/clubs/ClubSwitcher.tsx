import type { Membership } from '@league/contract';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { Avatar, dotted, IconButton, isCramped, ListRow, RowGroup, Sheet } from '../../ui';
import { useAccount } from '../accounts/useAccount';
import { useSession } from '../accounts/useSession';
import { AddClubRows } from './AddClubRows';
import { useMembership } from './currentClub';

export function ClubSwitcher(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Switch club" glyph={ChevronsUpDown} onPress={() => setOpen(true)} />
      {isOpen && <ClubsSheet onClose={() => setOpen(false)} />}
    </>
  );
}

export function ClubsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const memberships = useAccount().data?.memberships;
  const current = useMembership();
  const chooseClub = useSession((session) => session.chooseClub);

  return (
    <Sheet title="Your clubs" onClose={onClose}>
      <RowGroup>
        {memberships?.map(({ id, club, ...standing }) => (
          <ListRow
            key={id}
            leading={!isCramped() && <Avatar person={{ name: club.name, photoUrl: null }} />}
            title={club.name}
            detail={dotted(describeStanding(standing), id === current.id && 'Current club')}
            onPress={() => {
              onClose();
              chooseClub(club.id);
            }}
          />
        ))}
      </RowGroup>
      <AddClubRows onChosen={onClose} />
    </Sheet>
  );
}

function describeStanding({ status, role }: Pick<Membership, 'status' | 'role'>): string {
  if (status === 'active') return role === 'admin' ? 'Admin' : 'Member';
  return status === 'pending' ? 'Asked to join' : 'Declined';
}
