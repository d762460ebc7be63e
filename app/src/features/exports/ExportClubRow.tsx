import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';

export function ExportClubRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      glyph={FileDown}
      title="Export club data"
      onPress={() => navigation.navigate('Export')}
    />
  );
}
