import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Images from 'lucide-react-native/icons/images';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, Section } from '../../ui';
import { AccountRows } from '../accounts/AccountRows';
import { AwayRow } from '../away/AwayRow';
import { SwitchClubRow } from '../clubs/SwitchClubRow';
import { LockToggle } from '../lock/LockToggle';
import { NotificationsSetting } from '../notifications/NotificationsSetting';
import { HiddenPhotosRow } from '../photos/HiddenPhotosRow';

export function ProfileSettings(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Section title="Arranging matches">
        <RowGroup>
          <AwayRow />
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
      </Section>
      <Section title="Your club">
        <RowGroup>
          <SwitchClubRow />
          <ListRow
            glyph={Images}
            title="Club photos"
            onPress={() => navigation.navigate('ClubPhotos')}
          />
          <HiddenPhotosRow />
        </RowGroup>
      </Section>
      <Section title="This phone">
        <RowGroup>
          <LockToggle />
          <NotificationsSetting />
        </RowGroup>
      </Section>
      <Section title="Your account">
        <AccountRows />
      </Section>
    </>
  );
}
