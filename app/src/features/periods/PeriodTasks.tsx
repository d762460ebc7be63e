import type { PeriodTask } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactNode } from 'react';
import { ListRow, RowGroup } from '../../ui';
import { ClosePeriodSheet } from './ClosePeriodSheet';

const STEPS: Record<PeriodTask['step'], string> = {
  close: 'Ended: close the period',
  start: 'Check the new boxes, and start them',
};

export function PeriodTasks({ tasks }: { tasks: PeriodTask[] }): ReactNode {
  const navigation = useNavigation();
  const [closing, setClosing] = useState<PeriodTask | null>(null);
  if (tasks.length === 0) return null;

  function open(task: PeriodTask): void {
    if (task.step === 'close') setClosing(task);
    else navigation.navigate('Competition', { id: task.id });
  }

  return (
    <>
      <RowGroup>
        {tasks.map((task) => (
          <ListRow
            key={task.id}
            glyph={CalendarSync}
            title={task.name}
            detail={STEPS[task.step]}
            onPress={() => open(task)}
          />
        ))}
      </RowGroup>
      {closing && <ClosePeriodSheet competition={closing} onClose={() => setClosing(null)} />}
    </>
  );
}
