import { api } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { count, ListRow } from '../../ui';
import { useClub } from '../clubs/currentClub';

export function BehindRow(): ReactNode {
  const navigation = useNavigation();
  const page = usePagedRead(api.listPlayersBehind, { id: useClub().id }).data?.pages[0];
  return (
    <ListRow
      glyph={Hourglass}
      title="Who is behind"
      detail={page && (page.total > 0 ? count(page.total, 'player') : 'Nobody')}
      onPress={() => navigation.navigate('Behind')}
    />
  );
}
