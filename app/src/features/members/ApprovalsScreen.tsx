import { api, type Member } from '@league/contract';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import {
  Avatar,
  Button,
  CheckRow,
  itemsOf,
  PagedList,
  Row,
  RowGroup,
  Screen,
  toggled,
} from '../../ui';
import { useClub } from '../clubs/currentClub';
import { ApplicantRow } from './ApplicantRow';
import { DeclineSheet } from './DeclineSheet';
import { useLinks } from './useLinks';

export function ApprovalsScreen(): ReactNode {
  const club = useClub();
  const applicants = usePagedRead(api.listApplicants, { id: club.id });
  // Null unless the admin is picking some out.
  const [ticked, setTicked] = useState<string[] | null>(null);
  const [declining, setDeclining] = useState<Member[] | null>(null);
  const approval = useWrite(api.decideApplicants, () => setTicked(null));
  const approving = approval.isPending ? approval.variables.body.memberIds : [];

  const listed = itemsOf(applicants.data);
  const linking = useLinks(listed);
  const isPicking = ticked !== null && listed.length > 1;
  const chosen = isPicking ? listed.filter(({ id }) => ticked.includes(id)) : listed;
  const howMany = isPicking || applicants.hasNextPage ? chosen.length : `all ${chosen.length}`;

  function approve(people: Member[]): void {
    const memberIds = people.map(({ id }) => id);
    const links = linking.linksOf(memberIds);
    approval.mutate({ id: club.id, body: { memberIds, decision: 'approve', links } });
  }

  return (
    <Screen
      title="Approvals"
      fixed
      action={
        listed.length > 1 && (
          <Button
            compact
            kind="plain"
            label={isPicking ? 'Done' : 'Select'}
            onPress={() => setTicked(isPicking ? null : [])}
          />
        )
      }
      footer={
        listed.length > 1 &&
        chosen.length > 0 && (
          <Row wrap gap="sm">
            <Button
              fill
              kind="danger"
              label={`Decline ${howMany}`}
              onPress={() => setDeclining(chosen)}
            />
            <Button
              fill
              label={`Approve ${howMany}`}
              busy={approval.isPending}
              onPress={() => approve(chosen)}
            />
          </Row>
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
            {isPicking ? (
              <CheckRow
                label={person.name}
                leading={<Avatar person={person} />}
                checked={ticked.includes(person.id)}
                onPress={() => setTicked(toggled(ticked, person.id))}
              />
            ) : (
              <ApplicantRow
                applicant={person}
                busy={approving.includes(person.id)}
                onApprove={() => approve([person])}
                onDecline={() => setDeclining([person])}
              />
            )}
            {person.canLink && linking.rowFor(person)}
          </RowGroup>
        )}
      />
      {linking.sheet}
      {declining && (
        <DeclineSheet
          applicants={declining}
          onDeclined={() => setTicked(null)}
          onClose={() => setDeclining(null)}
        />
      )}
    </Screen>
  );
}
