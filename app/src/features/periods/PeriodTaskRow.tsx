import type { PeriodTask } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../ui';
import { ClosePeriodSheet } from './ClosePeriodSheet';

const STEPS: Record<PeriodTask['step'], string> = {
  close: 'Ended: close the period',
  start: 'Check the new boxes, and start them',
};

export function PeriodTaskRow({ task }: { task: PeriodTask }): ReactNode {
  const navigation = useNavigation();
  const [isClosing, setClosing] = useState(false);

  function open(): void {
    if (task.step === 'close') setClosing(true);
    else navigation.navigate('Competition', { id: task.id });
  }

  return (
    <>
      <ListRow glyph={CalendarSync} title={task.name} detail={STEPS[task.step]} onPress={open} />
      {isClosing && <ClosePeriodSheet competition={task} onClose={() => setClosing(false)} />}
    </>
  );
}
