import { useNavigation } from '@react-navigation/native';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '../../ui';

export function NewNightRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        glyph={Shuffle}
        title="Start a club night"
        detail="Americano or mexicano"
        onPress={() => navigation.navigate('NewNight')}
      />
    </RowGroup>
  );
}
