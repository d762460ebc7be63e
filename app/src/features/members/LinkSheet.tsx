import { api, type Applicant } from '@league/contract';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Avatar, Button, ListRow, NotLoaded, RowGroup, Sheet, Text } from '../../ui';
import { useClub } from '../clubs/currentClub';
import type { Counterpart } from './links';
import { useSearchBox } from './useSearchBox';

interface Props {
  applicant: Applicant;
  onChoose: (chosen: Counterpart | null) => void;
  onClose: () => void;
}

const MOST_SHOWN = 5;

export function LinkSheet({ applicant, onChoose, onClose }: Props): ReactNode {
  const { search, searchBox } = useSearchBox();
  const members = useRead(
    api.listMembers,
    { id: useClub().id, query: { search, account: 'none' } },
    { placeholderData: keepPreviousData },
  );
  const found = members.data?.items ?? [];

  return (
    <Sheet title={`Who is ${applicant.name}?`} onClose={onClose}>
      <Text colour="muted">
        Pick the name that they have played under. Once they are approved, this can&apos;t be
        undone.
      </Text>
      {searchBox}
      {!members.data && <NotLoaded read={members} />}
      {members.data && found.length === 0 && <Text>Nobody without an account has that name.</Text>}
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
