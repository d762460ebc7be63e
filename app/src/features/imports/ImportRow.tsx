import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui';

export function ImportRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow glyph={FileUp} title="Import members" onPress={() => navigation.navigate('Import')} />
  );
}
