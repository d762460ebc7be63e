import { api, type Sponsor } from '@league/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { Button, Empty, IconButton, ListRow, Loaded, RowGroup, Screen } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { SponsorLogo } from './SponsorLogo';

export function SponsorsScreen(): ReactNode {
  const navigation = useNavigation();
  const read = useRead(api.listSponsors, { id: useClub().id });

  return (
    <Screen
      title="Sponsors"
      refreshable
      footer={
        <Button
          label="Add sponsor"
          glyph={Plus}
          onPress={() => navigation.navigate('NewSponsor')}
        />
      }
    >
      <Loaded read={read}>
        {({ sponsors }) =>
          sponsors.length > 0 ? (
            <RowGroup>
              {sponsors.map((sponsor) => (
                <SponsorRow key={sponsor.id} sponsor={sponsor} />
              ))}
            </RowGroup>
          ) : (
            <Empty
              glyph={Handshake}
              title="No sponsors yet"
              detail="Their logos take turns on Home and on every competition."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function SponsorRow({ sponsor }: { sponsor: Sponsor }): ReactNode {
  const navigation = useNavigation();
  const move = useWrite(api.moveSponsor);
  const { id, name, logoUrl, order, active } = sponsor;
  return (
    <ListRow
      leading={<SponsorLogo logo={logoUrl} />}
      title={name}
      detail={active ? 'Active' : 'Not shown'}
      onPress={() => navigation.navigate('EditSponsor', { id })}
      actions={
        <IconButton
          label={`Move ${name} up`}
          glyph={ArrowUp}
          disabled={order === 1 || move.isPending}
          onPress={() => move.mutate({ id, body: { order: order - 1 } })}
        />
      }
    />
  );
}
