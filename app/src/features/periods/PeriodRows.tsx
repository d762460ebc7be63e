import { api, type Competition } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { ListRow, RowGroup, SwitchRow } from '../../ui';

/** Under a box's table: the viewer's plans for the next period, and the way to other periods. */
export function PeriodRows({ competition }: { competition: Competition }): ReactNode {
  const navigation = useNavigation();
  const { id, period, status, nextPeriodId } = competition;
  const entry = useRead(api.getMyEntry, { id }).data;
  const sitOut = useWrite(api.setSittingOut);
  const hasPast = period > 1 || status === 'finished';
  if (!entry?.can.sitOut && !hasPast) return null;

  return (
    <RowGroup>
      {entry?.can.sitOut && (
        <SwitchRow
          glyph={Armchair}
          title="Sit out the next period"
          detail="You come back at the same level in the one after."
          value={sitOut.isPending ? sitOut.variables.body.sitsOutNext : entry.sitsOutNext}
          onChange={(sitsOutNext) => sitOut.mutate({ id, body: { sitsOutNext } })}
        />
      )}
      {nextPeriodId && (
        <ListRow
          glyph={CalendarSync}
          title={`Go to period ${period + 1}`}
          onPress={() => navigation.navigate('Competition', { id: nextPeriodId })}
        />
      )}
      {hasPast && (
        <ListRow
          glyph={Trophy}
          title="Past periods and winners"
          onPress={() => navigation.navigate('PastPeriods', { id })}
        />
      )}
    </RowGroup>
  );
}
