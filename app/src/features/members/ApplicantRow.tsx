import type { Member } from '@league/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Avatar, Button, IconButton, ListRow, nameInstant, Row } from '../../ui';
import { useClub } from '../clubs/currentClub';

interface Props {
  applicant: Member;
  busy: boolean;
  onApprove: () => void;
  onDecline: () => void;
}

export function ApplicantRow({ applicant, busy, onApprove, onDecline }: Props): ReactNode {
  const { name, joinedAt } = applicant;
  return (
    <ListRow
      leading={<Avatar person={applicant} />}
      title={name}
      detail={nameInstant(joinedAt, useClub().timeZone, new Date())}
      actions={
        <Row gap="xs">
          <IconButton label={`Decline ${name}`} glyph={X} colour="muted" onPress={onDecline} />
          <Button
            compact
            label="Approve"
            spokenLabel={`Approve ${name}`}
            busy={busy}
            onPress={onApprove}
          />
        </Row>
      }
    />
  );
}
