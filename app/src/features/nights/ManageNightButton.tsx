import { api, type Night } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings-2';
import Trash from 'lucide-react-native/icons/trash';
import Tv from 'lucide-react-native/icons/tv';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, ListRow, RowGroup, Sheet } from '../../ui';
import { DeleteCompetitionSheet } from '../competitions/endingSheets';
import { ChangeNightSheet } from './ChangeNightSheet';

export function ManageNightButton({ night }: { night: Night }): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'change' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  const setStatus = useWrite(api.setCompetitionStatus, close);
  const { id, competition } = night;
  const isLive = competition.status === 'live';

  return (
    <>
      <Button compact kind="plain" label="Manage" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title="Manage the night" onClose={close}>
          <RowGroup>
            <ListRow
              glyph={isLive ? Flag : RotateCcw}
              title={isLive ? 'Finish and show the podium' : 'Reopen the night'}
              onPress={() =>
                setStatus.mutate({ id, body: { status: isLive ? 'finished' : 'live' } })
              }
            />
            {isLive && (
              <ListRow
                glyph={Settings}
                title="Change courts or pairing"
                onPress={() => setSheet('change')}
              />
            )}
            <ListRow
              glyph={Tv}
              title="On the wall"
              detail="The courts and the table, live on a TV"
              onPress={() => {
                close();
                navigation.navigate('WallLink', { id });
              }}
            />
            {!competition.hasResults && (
              <ListRow
                danger
                glyph={Trash}
                title="Delete the night"
                onPress={() => setSheet('delete')}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
      {sheet === 'change' && <ChangeNightSheet night={night} onClose={close} />}
      {sheet === 'delete' && <DeleteCompetitionSheet competition={competition} onClose={close} />}
    </>
  );
}
