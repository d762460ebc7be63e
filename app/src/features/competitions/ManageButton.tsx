import { api, type Competition } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, ListRow, RowGroup, Sheet, showToast } from '../../ui';
import { DrawCycleSheet } from '../fixtures/DrawCycleSheet';
import { ClosePeriodSheet } from '../periods/ClosePeriodSheet';
import { PeriodRulesSheet } from '../periods/PeriodRulesSheet';
import { DeleteCompetitionSheet, FinishCompetitionSheet } from './endingSheets';

/** What an admin does to a competition now and then, kept out of the table's way. */
export function ManageButton({ competition }: { competition: Competition }): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<
    'menu' | 'cycle' | 'period' | 'periodRules' | 'finish' | 'delete' | null
  >(null);
  const close = (): void => setSheet(null);
  const reopen = useWrite(api.setCompetitionStatus, () => {
    close();
    showToast('Competition reopened');
  });
  const { id, type, format, status, hasResults, nextPeriodId } = competition;
  const isLive = status === 'live';
  const isLatestPeriod = type === 'box' && !nextPeriodId;

  function open(screen: 'Entrants' | 'WallLink'): void {
    close();
    navigation.navigate(screen, { id });
  }

  return (
    <>
      <Button compact kind="plain" label="Manage" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title="Manage competition" onClose={close}>
          <RowGroup>
            <ListRow
              glyph={Tv}
              title="On the wall"
              detail="For a TV, or to print"
              onPress={() => open('WallLink')}
            />
            {isLive && (
              <ListRow
                glyph={Users}
                title={type === 'box' ? 'Move or withdraw players' : 'Withdraw players'}
                onPress={() => open('Entrants')}
              />
            )}
            {isLive && format === 'doublesRotating' && (
              <ListRow
                glyph={Repeat}
                title="Draw a further cycle"
                onPress={() => setSheet('cycle')}
              />
            )}
            {isLatestPeriod && status !== 'draft' && (
              <ListRow
                glyph={CalendarSync}
                title="Close period and propose the next"
                onPress={() => setSheet('period')}
              />
            )}
            {isLatestPeriod && status !== 'finished' && (
              <ListRow
                glyph={ArrowUpDown}
                title="Promotion and roll-over"
                onPress={() => setSheet('periodRules')}
              />
            )}
            {isLive && (
              <ListRow glyph={Flag} title="Finish competition" onPress={() => setSheet('finish')} />
            )}
            {status === 'finished' && !nextPeriodId && (
              <ListRow
                glyph={RotateCcw}
                title="Reopen competition"
                onPress={() => reopen.mutate({ id, body: { status: 'live' } })}
              />
            )}
            {!hasResults && !nextPeriodId && (
              <ListRow
                danger
                glyph={Trash}
                title="Delete competition"
                onPress={() => setSheet('delete')}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
      {sheet === 'cycle' && <DrawCycleSheet competition={competition} onClose={close} />}
      {sheet === 'period' && <ClosePeriodSheet competition={competition} onClose={close} />}
      {sheet === 'periodRules' && <PeriodRulesSheet competition={competition} onClose={close} />}
      {sheet === 'finish' && <FinishCompetitionSheet competition={competition} onClose={close} />}
      {sheet === 'delete' && <DeleteCompetitionSheet competition={competition} onClose={close} />}
    </>
  );
}
