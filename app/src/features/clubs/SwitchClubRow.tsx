import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../ui';
import { ClubsSheet } from './ClubSwitcher';
import { useClub } from './currentClub';

export function SwitchClubRow(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        glyph={ChevronsUpDown}
        title="Switch club"
        detail={useClub().name}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ClubsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
