import { api, type Person } from '@league/contract';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Avatar, Button, ListRow, NotLoaded, RowGroup, Sheet, Text } from '../../ui';
import { useClub } from '../clubs/currentClub';
import type { Counterpart } from './links';
import { useSearchBox } from './useSearchBox';

interface Props {
  person: Person;
  onChoose: (chosen: Counterpart | null) => void;
  onClose: () => void;
}

const MOST_SHOWN = 5;

export function LinkSheet({ person, onChoose, onClose }: Props): ReactNode {
  const { search, searchBox } = useSearchBox();
  // Mike signs up as Michael, so the surname is the best first guess.
  const surname = person.name.split(' ').at(-1);
  const members = useRead(
    api.listMembers,
    { id: useClub().id, query: { search: search || surname, account: 'none' } },
    { placeholderData: keepPreviousData },
  );
  const found = members.data?.items ?? [];

  return (
    <Sheet title={`Who is ${person.name}?`} onClose={onClose}>
      <Text colour="muted">
        Pick the name that they are listed under, and its matches become theirs.
      </Text>
      {searchBox}
      {!members.data && <NotLoaded read={members} />}
      {members.data && found.length === 0 && (
        <Text>Nobody without an account is called {search || surname}. Try another name.</Text>
      )}
      {found.length > 0 && (
        <RowGroup>
          {found.slice(0, MOST_SHOWN).map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar person={member} />}
              title={member.name}
              detail={member.email ?? undefined}
              onPress={() => onChoose({ id: member.id, name: member.name, by: 'choice' })}
            />
          ))}
        </RowGroup>
      )}
      {found.length > MOST_SHOWN && (
        <Text variant="small" colour="muted">
          Search to find the others.
        </Text>
      )}
      <Button kind="secondary" label="Someone new" onPress={() => onChoose(null)} />
    </Sheet>
  );
}
