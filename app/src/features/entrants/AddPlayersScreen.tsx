import { api } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import {
  Avatar,
  Button,
  CheckRow,
  count,
  Input,
  PagedList,
  RowGroup,
  Screen,
  toggled,
  useGoBack,
} from '../../ui';
import { useClub } from '../clubs/currentClub';

export function AddPlayersScreen({
  route: {
    params: { id },
  },
}: StaticScreenProps<{ id: string }>): ReactNode {
  const club = useClub();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const members = usePagedRead(api.listMembers, {
    id: club.id,
    query: { notInCompetition: id, search: useDeferredValue(search) },
  });
  const add = useWrite(api.addEntrants, useGoBack());

  return (
    <Screen
      title="Add players"
      subtitle="They are seeded in the order you tick them"
      fixed
      footer={
        <Button
          label={chosen.length > 0 ? `Add ${count(chosen.length, 'player')}` : 'Choose players'}
          disabled={chosen.length === 0}
          busy={add.isPending}
          onPress={() =>
            add.mutate({ id, body: { entrants: chosen.map((memberId) => [memberId]) } })
          }
        />
      }
    >
      <Input
        label="Search members"
        placeholder="Search members"
        value={search}
        onChangeText={setSearch}
        maxLength={40}
        autoCorrect={false}
        inputMode="search"
      />
      <PagedList
        read={members}
        empty={{
          glyph: Users,
          title: search ? 'Nobody of that name' : 'Everyone is already in',
          detail: 'Invite more players from the Admin tab.',
        }}
        renderItem={(member) => (
          <RowGroup>
            <CheckRow
              label={member.name}
              leading={<Avatar person={member} />}
              checked={chosen.includes(member.id)}
              onPress={() => setChosen(toggled(chosen, member.id))}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
