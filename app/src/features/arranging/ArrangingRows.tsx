import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '../../ui';

/** A player's settings for getting their matches played. */
export function ArrangingRows(): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        glyph={Phone}
        title="Phone number"
        onPress={() => navigation.navigate('PhoneNumber')}
      />
      <ListRow
        glyph={CalendarDays}
        title="Calendar"
        onPress={() => navigation.navigate('Calendar')}
      />
      <ListRow
        glyph={AlarmClock}
        title="Reminders"
        onPress={() => navigation.navigate('Reminders')}
      />
    </RowGroup>
  );
}
