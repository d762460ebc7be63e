import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '../../ui';

export function AddClubRows({ onChosen }: { onChosen?: () => void }): ReactNode {
  const navigation = useNavigation();

  function open(screen: 'JoinClub' | 'CreateClub'): void {
    onChosen?.();
    navigation.navigate(screen);
  }

  return (
    <RowGroup>
      <ListRow
        glyph={Ticket}
        title="Join with code"
        detail="Free for players. Your club has the code."
        onPress={() => open('JoinClub')}
      />
      <ListRow
        glyph={Plus}
        title="Create club"
        detail="Run boxes, ladders and fixtures."
        onPress={() => open('CreateClub')}
      />
    </RowGroup>
  );
}
