import { api } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Handshake from 'lucide-react-native/icons/handshake';
import Images from 'lucide-react-native/icons/images';
import Megaphone from 'lucide-react-native/icons/megaphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { ListRow, RowGroup, Screen, Section } from '../../ui';
import { BehindRow } from '../chasing/BehindRow';
import { ExportClubRow } from '../exports/ExportClubRow';
import { ImportRow } from '../imports/ImportRow';
import { RatingsSwitch } from '../ratings/RatingsSwitch';
import { useClub } from './currentClub';

export function AdminScreen(): ReactNode {
  const navigation = useNavigation();
  const club = useClub();
  const waiting = useRead(api.getHome, { id: club.id }).data?.admin;

  return (
    <Screen
      title="Admin"
      subtitle={club.name}
      offlineNote="Admin actions need a connection"
      refreshable
    >
      <Section title="To deal with">
        <RowGroup>
          <ListRow
            glyph={UserCheck}
            title="Approvals"
            count={waiting?.applicants}
            onPress={() => navigation.navigate('Approvals')}
          />
          <ListRow
            glyph={ClipboardPen}
            title="Entry requests"
            count={waiting?.entryRequests}
            onPress={() => navigation.navigate('EntryRequests')}
          />
          <ListRow
            glyph={Scale}
            title="Disputes"
            count={waiting?.disputes}
            onPress={() => navigation.navigate('Disputes')}
          />
          <ListRow
            glyph={Images}
            title="Photo moderation"
            count={waiting?.photos}
            onPress={() => navigation.navigate('PhotoModeration')}
          />
          <BehindRow />
        </RowGroup>
      </Section>
      <Section title="People">
        <RowGroup>
          <ListRow glyph={Users} title="Members" onPress={() => navigation.navigate('Members')} />
          <ListRow glyph={QrCode} title="Invites" onPress={() => navigation.navigate('Invites')} />
          <ImportRow />
        </RowGroup>
      </Section>
      <Section title="Club">
        <RowGroup>
          <ListRow
            glyph={Megaphone}
            title="Announcements"
            onPress={() => navigation.navigate('ManageAnnouncements')}
          />
          <ListRow
            glyph={Handshake}
            title="Sponsors"
            onPress={() => navigation.navigate('Sponsors')}
          />
          <ListRow
            glyph={Settings}
            title="Club details"
            onPress={() => navigation.navigate('EditClub')}
          />
          <ExportClubRow />
          <ListRow
            glyph={CreditCard}
            title="Subscription"
            onPress={() => navigation.navigate('Subscription')}
          />
          <RatingsSwitch />
        </RowGroup>
      </Section>
    </Screen>
  );
}
