import { api, type Person } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import { Button, PagedList, Screen, useGoBack } from '../../ui';
import { PickRow } from '../members/PickRow';
import { useSearchBox } from '../members/useSearchBox';

export function ChoosePartnerScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { search, searchBox } = useSearchBox();
  const [partner, setPartner] = useState<Person>();
  const partners = usePagedRead(api.listPartners, {
    id,
    query: { search },
  });
  const ask = useWrite(api.askToEnter, useGoBack());

  return (
    <Screen
      title="Your partner"
      subtitle="They are told, and can cancel"
      fixed
      footer={
        <Button
          label={partner ? `Ask to enter with ${partner.name}` : 'Choose a partner'}
          disabled={!partner}
          busy={ask.isPending}
          onPress={() => ask.mutate({ id, body: { partnerId: partner?.id } })}
        />
      }
    >
      {searchBox}
      <PagedList
        joined
        read={partners}
        empty={{
          glyph: Users,
          title: search ? 'Nobody of that name' : 'Everyone else is already in',
          detail: 'A partner must be a member who is not yet entered.',
        }}
        renderItem={(person) => (
          <PickRow
            person={person}
            checked={person.id === partner?.id}
            onPress={() => setPartner(person.id === partner?.id ? undefined : person)}
          />
        )}
      />
    </Screen>
  );
}
