import { api, type Member } from '@league/contract';
import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import {
  Avatar,
  Button,
  IconButton,
  itemsOf,
  ListRow,
  nameInstant,
  PagedList,
  Row,
  RowGroup,
  Screen,
} from '../../ui';
import { useClub } from '../clubs/currentClub';

export function ApprovalsScreen(): ReactNode {
  const club = useClub();
  const applicants = usePagedRead(api.listApplicants, { id: club.id });
  const write = useWrite(api.decideApplicants);
  const listed = itemsOf(applicants.data);
  const deciding = write.isPending ? write.variables.body.memberIds : [];

  function decide(people: Member[], decision: 'approve' | 'decline'): void {
    write.mutate({ id: club.id, body: { memberIds: people.map(({ id }) => id), decision } });
  }

  return (
    <Screen
      title="Approvals"
      fixed
      footer={
        listed.length > 1 && (
          <Button
            label={`Approve all ${listed.length}`}
            busy={deciding.length > 1}
            onPress={() => decide(listed, 'approve')}
          />
        )
      }
    >
      <PagedList
        read={applicants}
        empty={{
          glyph: UserCheck,
          title: 'Nobody is waiting',
          detail: 'People who use an invite code appear here.',
        }}
        renderItem={(person) => (
          <RowGroup>
            <ListRow
              leading={<Avatar person={person} />}
              title={person.name}
              detail={nameInstant(person.joinedAt, club.timeZone, new Date())}
              actions={
                <Row gap="xs">
                  <IconButton
                    label={`Decline ${person.name}`}
                    glyph={X}
                    colour="muted"
                    onPress={() => decide([person], 'decline')}
                  />
                  <Button
                    compact
                    label="Approve"
                    spokenLabel={`Approve ${person.name}`}
                    busy={deciding.includes(person.id)}
                    onPress={() => decide([person], 'approve')}
                  />
                </Row>
              }
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
